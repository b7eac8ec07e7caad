export { askForGallery, type Picked, pickPictures, recoverPictures } from './pickPictures';
export { PrivateShot } from './PrivateShot';
export { ShotPreloader } from './ShotPreloader';
export { ShotViewer } from './ShotViewer';
