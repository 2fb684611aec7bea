import { createUploadQueue, type Uploads } from '@sealpost/client';
import { useStore } from 'zustand';
import { platform } from '@/security/platform';
import { intake } from '@/services/items/intake';
import { staging } from '@/services/items/staging';
import { deviceStore } from '@/services/deviceStore';
import { drawPicked } from '@/services/thumbnails/drawing';
import { promptUpgrade, toast } from '../prompts';

export const uploads = createUploadQueue(
  { aes: platform.aes, staging, intake, drawThumbnail: drawPicked, rows: deviceStore },
  {
    onNoRoom: (reason) => void promptUpgrade(reason),
    onCancelledTooLate: ({ title }) =>
      toast.info(`“${title}” had already been uploaded, so it is still in your vault.`),
  },
);

export const useUploads = <Part>(select: (state: Uploads) => Part) => useStore(uploads.store, select);
