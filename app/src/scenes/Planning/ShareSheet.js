import { useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Choices } from '../../components/Choices';
import { Across, Card } from '../../components/Layout';
import { toast } from '../../components/prompts';
import { Small } from '../../components/Type';
import { sharePdf } from '../../services/device/pdf';
import { shareWords } from '../../services/device/shareWords';
import { dayName } from '../../utils/format';
import { planAsPage, planAsText } from './sharedPlan';

export const ShareSheet = ({ board, rota, currentDate, onClose }) => {
  const [onlyDate, setOnlyDate] = useState(null);
  const [gangId, setGangId] = useState(null);
  const week = board[0].days.map((day) => day.date);
  const toCome = week.filter((each) => each >= currentDate);
  const dates = toCome.length ? toCome : week;
  const rows = board.filter((row) => !gangId || row.id === gangId);
  const text = planAsText(rota, rows, onlyDate ? [onlyDate] : dates);
  const title = `Week of ${dayName(week[0], 'D MMMM YYYY')}`;
  const share = async () => {
    if (await shareWords(text)) toast('Copied. Paste it into your group chat');
    onClose();
  };
  return (
    <BottomSheet title="Share the plan" onClose={onClose}>
      <Choices
        scrolls
        label="Days"
        value={onlyDate}
        onChange={setOnlyDate}
        options={[
          { value: null, label: 'The week' },
          ...dates.map((each) => ({ value: each, label: dayName(each, 'ddd D') })),
        ]}
      />
      {board.length > 1 && (
        <Choices
          scrolls
          label="Gangs"
          value={gangId}
          onChange={setGangId}
          options={[
            { value: null, label: 'All gangs' },
            ...board.map((row) => ({ value: row.id, label: row.gang.name })),
          ]}
        />
      )}
      <Across $wrap>
        <Button grow label="Share as text" disabled={!text} onPress={share} />
        <Button
          grow
          look="secondary"
          label="Print the week"
          onPress={() => sharePdf({ name: title, html: planAsPage(rota, rows, title) })}
        />
      </Across>
      <Card>
        <Small tone="text">{text || 'Nobody works on that day.'}</Small>
      </Card>
    </BottomSheet>
  );
};
