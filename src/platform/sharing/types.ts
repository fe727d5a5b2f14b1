import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { StoragePath } from '../files/types';

/** A temporary file whose last path segment is the name that the receiver sees. */
export interface StagedFile {
  path: StoragePath;
  mimeType: string;
}

export interface ShareSheetOptions {
  /** Mail apps use it as the subject. */
  title?: string;
  /** The view that the iPad popover for a single file points at. Any other popover is centred. */
  anchor?: RefObject<View | null>;
}

export interface CompanionApp {
  /** Resolves to false when the app is not installed. */
  sendImages(files: StagedFile[], title: string): Promise<boolean>;
  openStorePage(): Promise<void>;
}

export interface SharingServices {
  gallery: {
    /** Prompts only where the system needs a permission. Resolves to false when it is refused. */
    requestWriteAccess(): Promise<boolean>;
    /** Never replaces an image of the same name. */
    saveImage(file: StagedFile): Promise<void>;
    openPermissionSettings(): Promise<void>;
  };
  /** Resolves to true only when the system reports that a target was chosen, which does not imply delivery. */
  openShareSheet(files: StagedFile[], options: ShareSheetOptions): Promise<boolean>;
  /** Null where the system cannot address one app. */
  companionApp: CompanionApp | null;
}
