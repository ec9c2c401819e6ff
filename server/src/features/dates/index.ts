import { endpoints } from '@second-take/contract';
import type { Feature } from '../../platform/feature';
import { remindToRate } from './date-notices';
import { listDates } from './my-dates';
import { cancelDate, logDate, moveDate } from './plan-date';
import { rateDate } from './rate-date';

export const dates: Feature = {
  routes({ ctx, route }) {
    route(endpoints.logDate, ({ caller, params, body }) => logDate(ctx, caller.id, params.id, body));
    route(endpoints.listDates, ({ caller, query }) => listDates(ctx, caller.id, query));
    route(endpoints.moveDate, ({ caller, params, body }) => moveDate(ctx, caller.id, params.id, body));
    route(endpoints.cancelDate, ({ caller, params }) => cancelDate(ctx, caller.id, params.id));
    route(endpoints.rateDate, ({ caller, params, body }) => rateDate(ctx, caller.id, params.id, body.answer));
  },
  chores: [remindToRate],
};
