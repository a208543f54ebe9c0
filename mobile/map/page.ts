import { addMessageListener, sendMessage } from './bridge';
import { createRenderer } from './renderer';
import { openTileArchive } from './tileArchive';

async function startPage(): Promise<void> {
  const archive = openTileArchive();
  const renderScene = createRenderer(archive, await archive.getHeader());
  addMessageListener((message) => {
    if (message.type === 'scene') renderScene(message.scene);
  });
  sendMessage({ type: 'ready' });
}

startPage().catch(() => sendMessage({ type: 'failed' }));
