import { TASKS } from '../../../../rules/rota/visits.js';
import { optionsFrom } from '../../utils/format';

export const TASK_OPTIONS = optionsFrom(TASKS);
