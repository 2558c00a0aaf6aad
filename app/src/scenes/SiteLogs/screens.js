import { SiteLogEditor } from './SiteLogEditor';

export default { SiteLogEditor: { component: SiteLogEditor } };
