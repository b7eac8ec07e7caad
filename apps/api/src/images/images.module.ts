import { Module } from '@nestjs/common';
import { IconsController } from './icons.controller';
import { ImageIntake } from './image.intake';
import { ImageLibrary } from './image.library';
import { ImageSender } from './image.sender';

const providers = [ImageIntake, ImageLibrary, ImageSender];

@Module({ controllers: [IconsController], providers, exports: providers })
export class ImagesModule {}
