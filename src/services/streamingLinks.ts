import type {Album, ListeningService} from '@tapedrop/contract';
import type {PlatformOSType} from 'react-native';

interface Phone {
  os: PlatformOSType;
  region: string | null;
}

/** Links that search a service for the album: its app's, where it has one of its own, then the web's. */
export function streamingLinks(
  service: ListeningService,
  {artistName, title}: Album,
  {os, region}: Phone,
): string[] {
  const words = `${artistName} ${title}`;
  switch (service) {
    case 'spotify': {
      // Spotify's app may decode the link before it splits it at these.
      const query = encodeURIComponent(words.replace(/[/:\s]+/g, ' ').trim());
      return [
        `spotify:search:${query}`,
        `https://open.spotify.com/search/${query}`,
      ];
    }
    case 'apple': {
      const country = (region ?? 'us').toLowerCase();
      const place = `music.apple.com/${country}/search?term=${encodeURIComponent(words)}`;
      const schemes = os === 'ios' ? ['music', 'https'] : ['https'];
      return schemes.map(scheme => `${scheme}://${place}`);
    }
    case 'youtube':
      return [
        `https://music.youtube.com/search?q=${encodeURIComponent(words)}`,
      ];
  }
}
