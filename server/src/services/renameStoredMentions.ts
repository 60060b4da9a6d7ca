import { renameMentions, type Member } from '@prepline/domain';
import { listCommentsMentioning } from '../queries/activityEvents';
import { upsertRecords, type VersionedTransaction } from '../queries/recordTable';
import { markVehiclesChanged } from '../queries/vehicles';
import { VEHICLE_CHILD_TABLES } from '../queries/vehicleTables';

/** Keeps each @mention on its member's current name, so that deleting an account leaves no earlier name behind. */
export async function renameStoredMentions(
  transaction: VersionedTransaction,
  previousMembers: readonly Member[],
  members: readonly Member[],
): Promise<void> {
  const previousNames = new Map(previousMembers.map(({ uid, displayName }) => [uid, displayName]));
  const renames = members.map(({ uid, displayName: name }) => ({
    uid,
    name,
    previousName: previousNames.get(uid) ?? name,
  }));
  const renamedUids = renames.filter(({ previousName, name }) => previousName !== name).map(({ uid }) => uid);

  const changedComments = (await listCommentsMentioning(transaction, renamedUids)).flatMap((comment) => {
    const { details } = comment;
    const text = renameMentions(
      details.text!,
      renames.filter(({ uid }) => details.mentionedUids!.includes(uid)),
    );
    return text === details.text ? [] : { ...comment, details: { ...details, text } };
  });
  await upsertRecords(transaction, VEHICLE_CHILD_TABLES.activityEvents, changedComments);
  await markVehiclesChanged(
    transaction,
    changedComments.map(({ vehicleId }) => vehicleId),
  );
}
