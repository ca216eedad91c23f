// Browser interfaces that TypeScript's own library does not describe yet.

interface Window {
  showDirectoryPicker?(options: { id: string; mode: 'readwrite' }): Promise<FileSystemDirectoryHandle>;
  showOpenFilePicker?(options: {
    id: string;
    types: { accept: Record<string, string[]> }[];
  }): Promise<FileSystemFileHandle[]>;
  FileSystemObserver?: new (onChange: () => void) => {
    observe(handle: FileSystemHandle): Promise<void>;
    disconnect(): void;
  };
}

interface FileSystemHandle {
  queryPermission?(options: { mode: 'readwrite' }): Promise<PermissionState>;
  requestPermission?(options: { mode: 'readwrite' }): Promise<PermissionState>;
}
