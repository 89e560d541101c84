import { forecastCloud } from '@nightdome/imaging';

export const weatherTasks = { forecastCloud };
