import { printAsync } from 'expo-print';

/** iOS rejects with this when the user closes the print sheet. */
const DISMISSED = 'ERR_PRINT_INCOMPLETE';

export async function printPage(html: string): Promise<void> {
  await printAsync({ html }).catch((error: { code?: string }) => {
    if (error.code !== DISMISSED) throw error;
  });
}
