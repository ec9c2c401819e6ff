import { endpoints } from '@second-take/contract';
import type { Feature } from '../../platform/feature';
import { listActions } from './history';
import { describeReport, listOpenReports } from './queue';
import { decideReport, undoAction } from './verdicts';

export { OPERATOR_COMMANDS, runOperatorCommand } from './operator';

export const moderation: Feature = {
  routes({ ctx, route }) {
    route(endpoints.listReports, ({ caller, query }) => listOpenReports(ctx, caller.id, query.cursor));
    route(endpoints.getReport, ({ caller, params }) => describeReport(ctx, caller.id, params.id));
    route(endpoints.decideReport, ({ caller, params, body }) =>
      decideReport(ctx, caller.id, params.id, body),
    );
    route(endpoints.listModerationActions, ({ caller, query }) => listActions(ctx, caller.id, query.cursor));
    route(endpoints.undoModerationAction, ({ caller, params }) => undoAction(ctx, caller.id, params.id));
  },
};
