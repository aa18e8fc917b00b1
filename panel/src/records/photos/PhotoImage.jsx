import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import { IoImageOutline } from "react-icons/io5";

import { getMediaQueryOptions } from "../../api/media.js";
import { Skeleton } from "../../components/Skeleton.jsx";
import styles from "./photos.module.css";

/** Shows encoded image `bytes` through an object URL that lives as long as the element. */
export function BytesImage({ bytes, alt, className }) {
  const attachSource = useCallback(
    (image) => {
      const objectUrl = URL.createObjectURL(new Blob([bytes]));
      image.src = objectUrl;
      return () => URL.revokeObjectURL(objectUrl);
    },
    [bytes],
  );
  return <img ref={attachSource} alt={alt} className={className} />;
}

/** Fills its parent's width, or is a square of `size` pixels. It is decorative: its parent carries the label. */
export function PhotoThumbnail({ photo, size }) {
  const { data: bytes, isError } = useQuery(getMediaQueryOptions(photo.fileKey, "thumbnail"));
  const placeholder = isError ? <IoImageOutline size={20} aria-hidden /> : <Skeleton height="100%" />;
  return (
    <span className={styles.thumbnail} style={size && { width: size, height: size }}>
      {bytes ? <BytesImage bytes={bytes} alt="" /> : placeholder}
    </span>
  );
}
