export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}
