import manifest from './cards.json';

export type SampleCard = (typeof manifest)[number] & {
  frontUrl: string;
  backUrl: string;
};

/** The fictional cards, with image URLs that Vite serves to the preview. */
export const sampleCards: SampleCard[] = manifest.map(card => ({
  ...card,
  frontUrl: new URL(`./${card.id}_front.jpg`, import.meta.url).href,
  backUrl: new URL(`./${card.id}_back.jpg`, import.meta.url).href,
}));
