import { Download, FileSpreadsheet } from 'lucide-react-native';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Labelled } from '../../components/form/Labelled';
import { Screen } from '../../components/Screen';
import { Body, Small } from '../../components/Type';
import { pastedSource, pickSource, shareTemplate } from '../../queries/imports';
import { colours, fonts } from '../../utils/theme';
import { WORDING } from './wording';

export const Source = ({ kind, pasted, onPaste, onChosen }) => {
  const { title, columns, again } = WORDING[kind];
  return (
    <Screen title={title}>
      <Body>Use a CSV or xlsx file of up to 5,000 rows. You will see what it would do before anything is saved.</Body>
      <Button label="Choose a file" Icon={FileSpreadsheet} onPress={async () => onChosen(await pickSource())} />
      <Labelled label="Or paste rows" hint="Copy them from your spreadsheet, with their headings.">
        <PasteBox
          aria-label="Or paste rows"
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          value={pasted}
          onChangeText={onPaste}
          style={fonts.medium}
        />
      </Labelled>
      {Boolean(pasted.trim()) && <Button label="Check these rows" onPress={() => onChosen(pastedSource(pasted))} />}
      <Small>
        The columns can be in any order: {columns}. {again} An empty cell clears nothing.
      </Small>
      <Button label="Get an empty template" Icon={Download} look="secondary" onPress={() => shareTemplate(kind)} />
    </Screen>
  );
};

const PasteBox = styled.TextInput`
  height: 140px;
  padding: 12px;
  border-radius: 12px;
  border: 1px solid ${colours.outline};
  font-size: 17px;
  color: ${colours.text};
  text-align-vertical: top;
`;
