import { Banner } from '../../components/Banner';
import { useKitHeldBy } from '../../queries/equipment';
import { dotted } from '../../utils/format';

/** What a leaver has not handed back. */
export const KitHeld = ({ userId }) => {
  const lines = useKitHeldBy(userId).rows.map((issue) =>
    dotted(`${issue.qty} × ${issue.item_name}`, issue.size && `size ${issue.size}`),
  );
  return (
    lines.length > 0 && (
      <Banner title="Kit to hand back" message={[...lines, 'Record each return in Equipment.'].join('\n')} />
    )
  );
};
