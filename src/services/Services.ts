import type { Camera } from './Camera';
import type { PersonalCloud } from './CloudStorage';
import type { CrashReporter } from './CrashReporter';
import type { DatePicker } from './DatePicker';
import type { DocumentPicker } from './DocumentPicker';
import type { EmbeddingModel } from './EmbeddingModel';
import type { FileSystem } from './FileSystem';
import type { Haptics } from './Haptics';
import type { ImagePicker, ImageResizer } from './ImageServices';
import type { KeyValueStore } from './KeyValueStore';
import type { Links } from './Links';
import type { LookupServices } from './LookupServices';
import type { NativeAppearance } from './NativeAppearance';
import type { NetworkMonitor } from './NetworkMonitor';
import type { RecommendationClient } from './RecommendationClient';
import type { ScreenReader } from './ScreenReader';
import type { ShareSheet } from './ShareSheet';
import type { SqlDatabase } from './SqlDatabase';
import type { TextRecognizer } from './TextRecognizer';
import type { ViewCapturer } from './ViewCapturer';

/** Everything that needs the device or the network. Each entry point passes its own to App. */
export interface Services extends LookupServices {
  /** Identifies this installation in record versions. It stays out of device backups. */
  installId: string;
  createUuid: () => string;
  openSqlDatabase: () => Promise<SqlDatabase>;
  openWebPage: (url: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
  keyValueStore: KeyValueStore;
  fileSystem: FileSystem;
  imagePicker: ImagePicker;
  imageResizer: ImageResizer;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  networkMonitor: NetworkMonitor;
  screenReader: ScreenReader;
  nativeAppearance: NativeAppearance;
  haptics: Haptics;
  embeddingModel: EmbeddingModel;
  /** Null when no server address is configured. */
  recommendationClient: RecommendationClient | null;
  textRecognizer: TextRecognizer;
  camera: Camera;
  personalCloud: PersonalCloud;
  links: Links;
  viewCapturer: ViewCapturer;
  DatePicker: DatePicker;
  crashReporter: CrashReporter;
}
