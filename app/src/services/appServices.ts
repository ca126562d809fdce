import type { CalendarDate, ReaderNotification } from '@solapa/contract';
import type { AxiosAdapter } from 'axios';
import type { ComponentType, Ref } from 'react';
import type { RealtimeConnection } from './realtime/realtimeConnection';
import type { Unsubscribe } from './unsubscribe';

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface LocalFile {
  uri: string;
  mimeType: string;
  /** In bytes, when the source reports it. */
  size?: number;
}

export interface LocalVideo extends LocalFile {
  durationSeconds: number;
}

/** A picker resolves to null when the reader cancels it. */
export interface FileService {
  pickCsv(): Promise<LocalFile | null>;
  pickImage(usage: 'avatar' | 'cover'): Promise<LocalFile | null>;
  pickVideo(): Promise<LocalVideo | null>;
  shareCsv(fileName: string, text: string): Promise<void>;
  /** The value that `FormData.append` takes for `file` on this platform. */
  toUploadPart(file: LocalFile): Promise<Blob>;
}

export interface ViewfinderHandle {
  /** Resolves after `stopRecording`, or by itself at `maxSeconds`. */
  record(maxSeconds: number): Promise<LocalFile | null>;
  stopRecording(): void;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  facing: 'front' | 'back';
  onReady: () => void;
  onError: () => void;
}

export interface VideoRecorder {
  /** Whether both the camera and the microphone are allowed. Prompts if the system still can. */
  requestPermissions(): Promise<boolean>;
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface DatePickerProps {
  title: string;
  value: CalendarDate;
  maximumDate: CalendarDate;
  /** Called with null when the reader cancels. */
  onClose: (date: CalendarDate | null) => void;
}

export interface PushService {
  register(): Promise<void>;
  onMessage(listener: (notification: ReaderNotification) => void): Unsubscribe;
  unregister(): Promise<void>;
}

/** Everything outside the app's own code. An entry point supplies it. */
export interface AppServices {
  apiUrl: string;
  /** Replaces the network. Axios's own adapter by default. */
  httpAdapter?: AxiosAdapter;
  connectRealtime(token: string): RealtimeConnection;
  watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
  /** The platform's own handling of the error continues once `listener` resolves. */
  watchUncaughtErrors(listener: (error: unknown) => Promise<void>): Unsubscribe;
  openSettings(): Promise<void>;
  tokenStore: TokenStore;
  files: FileService;
  recorder: VideoRecorder;
  DatePicker: ComponentType<DatePickerProps>;
  push?: PushService;
}
