export { AndroidVersionField } from './AndroidVersionField';
export { CardPreview } from './CardPreview';
export { CategorySheet } from './CategorySheet';
export { ConsoleSteps } from './ConsoleSteps';
export { type CropArea, CropSheet, type SizedPicture } from './CropSheet';
export { IconSlot } from './IconSlot';
export { OwnAppCard, type ReceiptState } from './OwnAppCard';
export { PreviewSheet } from './PreviewSheet';
export { ReplaceSheet } from './ReplaceSheet';
