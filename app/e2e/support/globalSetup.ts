import { rm } from 'node:fs/promises';
import { buildPreview } from './preview';

export default async function setup(project) {
  const previewDir = await buildPreview();
  project.provide('previewDir', previewDir);
  return () => rm(previewDir, { recursive: true, force: true });
}
