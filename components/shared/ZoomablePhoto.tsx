import { useState, type ComponentProps } from 'react';
import { Pressable } from 'react-native';

import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';

type ZoomablePhotoProps = ComponentProps<typeof Photo> & { photo: string; alt: string };

/** A stored photo that opens in the full-screen viewer. */
export function ZoomablePhoto({ alt, ...photoProps }: ZoomablePhotoProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={alt}
        onPress={() => setIsOpen(true)}
        className="active:opacity-80"
      >
        <Photo {...photoProps} />
      </Pressable>
      {isOpen && <PhotoViewer photoPaths={[photoProps.photo]} onClose={() => setIsOpen(false)} />}
    </>
  );
}
