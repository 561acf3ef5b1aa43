import { IconTile, SurfaceCover } from '../../../components';
import { PURCHASE_KINDS } from '../purchaseKinds';

export function PurchaseThumbnail({ kind, purchase: { surface, sourceId }, size }) {
  return surface ? (
    <SurfaceCover surface={surface} id={sourceId} size={size} />
  ) : (
    <IconTile icon={PURCHASE_KINDS[kind].icon} size={size} />
  );
}
