import {
  findRecords,
  listLiveRecords,
  saveRecords,
} from '../database/recordQueries';
import {IMAGE_ROLES, type Account, type ImageRole} from '../domain/records';
import {reviseRecord} from '../domain/revisions';
import {imageAssetSchema} from '../domain/schemas/imageAssetSchema';
import {parseWithSchema} from '../domain/validation';
import type {SqlDriver} from '../platform/adapters';
import type {PngImage} from '../printing/page';
import {createBaseRecord, type ServiceContext} from './context';

export type AccountImages = Record<ImageRole, PngImage | null>;
/** An absent role keeps its image, and `null` removes it. */
export type AccountImageChanges = Partial<AccountImages>;

type ImageIds = Pick<Account, `${ImageRole}Id`>;

function listImageIds(account: ImageIds): string[] {
  return IMAGE_ROLES.flatMap(role => account[`${role}Id`] ?? []);
}

/** An image that is deleted, or has not synced yet, is `null`. */
export async function getAccountImages(
  context: ServiceContext,
  account: ImageIds,
): Promise<AccountImages> {
  const assets = await context.database.read(sql =>
    findRecords(sql, 'imageAsset', listImageIds(account)),
  );
  const findImage = (id: string | null) =>
    assets.find(asset => asset.id === id && !asset.deleted) ?? null;
  return {
    logo: findImage(account.logoId),
    bankLogo: findImage(account.bankLogoId),
    signature: findImage(account.signatureId),
  };
}

/** Stores the new images and returns the account fields that refer to them. */
export async function saveAccountImages(
  sql: SqlDriver,
  changes: AccountImageChanges,
  now: Date,
): Promise<Partial<ImageIds>> {
  const imageIds: Partial<ImageIds> = {};
  for (const role of IMAGE_ROLES) {
    const image = changes[role];
    if (image) {
      const asset = parseWithSchema(imageAssetSchema, {
        ...image,
        ...createBaseRecord(now),
        role,
      });
      await saveRecords(sql, 'imageAsset', [asset]);
      imageIds[`${role}Id`] = asset.id;
    } else if (image === null) {
      imageIds[`${role}Id`] = null;
    }
  }
  return imageIds;
}

/** Deletes the images of `previousAccount` to which no account refers any longer. */
export async function deleteUnusedImages(
  sql: SqlDriver,
  previousAccount: Account,
  now: Date,
): Promise<void> {
  const usedIds = (await listLiveRecords(sql, 'account')).flatMap(listImageIds);
  const unusedIds = listImageIds(previousAccount).filter(
    id => !usedIds.includes(id),
  );
  const assets = await findRecords(sql, 'imageAsset', unusedIds);
  await saveRecords(
    sql,
    'imageAsset',
    assets.map(asset =>
      reviseRecord(asset, {deleted: true, pngBase64: ''}, now),
    ),
  );
}
