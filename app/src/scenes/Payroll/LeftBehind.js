import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Labelled } from '../../components/form/Labelled';
import { dayName, dotted } from '../../utils/format';

const FEW = 2;

const whatIsLeft = ({ open, submitted, rejected }) =>
  dotted(
    submitted && `${submitted} not approved`,
    open && `${open} still clocked in`,
    rejected && `${rejected} rejected`,
  );

/** Whose hours a run would not take. Each opens that person's week. */
export const LeftBehind = ({ preview }) => {
  const navigation = useNavigation();
  const [showAll, setShowAll] = useState(false);
  const weeks = preview.left_behind;
  return (
    weeks.length > 0 && (
      <Labelled label={`Left for a later run: ${whatIsLeft(preview.left)}`}>
        {(showAll || weeks.length <= FEW ? weeks : []).map((week) => (
          <Banner
            key={`${week.user_id} ${week.week_start}`}
            title={dotted(week.name, `week of ${dayName(week.week_start, 'D MMM')}`)}
            message={whatIsLeft(week)}
            onPress={() =>
              navigation.navigate('Week', { userId: week.user_id, name: week.name, week: week.week_start })
            }
          />
        ))}
        {!showAll && weeks.length > FEW && (
          <Button look="secondary" label="Show whose they are" onPress={() => setShowAll(true)} />
        )}
      </Labelled>
    )
  );
};
