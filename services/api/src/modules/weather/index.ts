import type { ServerContext } from '../../context.ts';
import type { ServerModule } from '../../server-module.ts';
import { createForecastUpdater } from './forecast-updates.ts';
import { getWeather } from './get-weather.ts';

export function createWeatherModule(context: ServerContext): ServerModule {
  const { job, trackFrame } = createForecastUpdater(context);
  context.events.on('frameProcessed', trackFrame);
  return { handlers: { getWeather: ({ camera }) => getWeather(context, camera) }, jobs: [job] };
}
