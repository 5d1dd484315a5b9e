import { useFeedback } from './feedback';
import { useLiveQuery } from './use-live-query';
import { usePagedQuery, type PagedRecords } from './use-paged-query';
import { useSingleWrite } from './use-write';
import {
  addIntake,
  observeIntake,
  observeIntakePages,
  observeIntakesBetween,
  removeIntake,
  updateIntake,
} from '../data/intakes';
import { addMyDrink } from '../data/my-drinks';
import { CONFIRMATION_DOSE_MG, MAX_DOSE_MG } from '../domain/caffeine/limits';
import type { Intake } from '../domain/caffeine/schema';
import type { Draft } from '../domain/record-schema';
import type { Instant } from '../domain/time';

export function useIntake(id: string): Intake | null | undefined {
  return useLiveQuery(observeIntake, id);
}

export function useIntakesBetween(from: Instant, before: Instant): Intake[] | undefined {
  return useLiveQuery(observeIntakesBetween, from, before);
}

export function useIntakePages(): PagedRecords<Intake> {
  return usePagedQuery(observeIntakePages);
}

/** The dose limits, which apply to every way of logging. Resolves to whether to go on. */
function useApproveDose(): (caffeineMg: number) => Promise<boolean> {
  const { requestConfirmation, showToast } = useFeedback();
  return async (caffeineMg) => {
    if (caffeineMg <= CONFIRMATION_DOSE_MG) return true;
    if (caffeineMg > MAX_DOSE_MG) {
      showToast({ message: `One entry can be ${MAX_DOSE_MG} mg at most` });
      return false;
    }
    return requestConfirmation({
      title: `Log ${caffeineMg} mg at once?`,
      message: `That is more than ${CONFIRMATION_DOSE_MG} mg, the usual guidance for a whole day.`,
      confirmLabel: 'Confirm',
    });
  };
}

type LogDrink = (draft: Draft<Intake>, options?: { keepsAsMyDrink: boolean }) => Promise<boolean>;

/** The returned function logs a drink, offers Undo, and resolves to whether it was saved. */
export function useLogDrink(): LogDrink {
  const approveDose = useApproveDose();
  const runWrite = useSingleWrite();
  return async (draft, options) => {
    if (!(await approveDose(draft.caffeineMg))) return false;
    const outcome = await runWrite(
      async (store) => {
        if (options?.keepsAsMyDrink) await addMyDrink(store, draft);
        return addIntake(store, draft);
      },
      { message: `${draft.name} logged`, undo: removeIntake },
    );
    return outcome !== null;
  };
}

/** The returned function resolves to whether the change was saved. */
export function useUpdateIntake(): (intake: Intake, draft: Draft<Intake>) => Promise<boolean> {
  const approveDose = useApproveDose();
  const runWrite = useSingleWrite();
  return async (intake, draft) => {
    const isApproved =
      draft.caffeineMg === intake.caffeineMg || (await approveDose(draft.caffeineMg));
    return (
      isApproved && (await runWrite((store) => updateIntake(store, intake.id, draft))) !== null
    );
  };
}
