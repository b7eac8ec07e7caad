export { AttemptCard } from './AttemptCard';
export { EvidenceFlags } from './EvidenceFlags';
export { ShotPicker } from './ShotPicker';
export { ShotSlots, useSlotStyles } from './ShotSlots';
export { TestBrief } from './TestBrief';
export { UploadProgress } from './UploadProgress';
export { ZoomGallery } from './ZoomGallery';
