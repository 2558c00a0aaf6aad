import { Component } from 'react';
import styled from 'styled-components/native';
import { colours } from '../utils/theme';
import { EmptyState } from './EmptyState';

/** Catches a screen that fails to draw, so that the app can be started again rather than fail at every launch. */
export class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    this.props.onCrash(error);
  }

  restart = () => {
    this.props.onRestart();
    this.setState({ crashed: false });
  };

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Page>
        <EmptyState
          title="That screen went wrong"
          message="Everything that you clocked is still on this phone."
          action={{ label: 'Back to Home', onPress: this.restart }}
        />
      </Page>
    );
  }
}

const Page = styled.View`
  flex: 1;
  justify-content: center;
  background-color: ${colours.sheet};
`;
