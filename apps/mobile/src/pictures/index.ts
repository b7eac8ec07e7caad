export { askForGallery, type Picked, pickPictures, recoverPictures } from './pickPictures';
