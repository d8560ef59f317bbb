import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSettings } from '@/context/settings-context';
import { signal } from '@/services/feedback';
import type { Photo } from '@/services/ocr/ocr-engine';

interface ShotState<Result> {
  busy?: boolean;
  photo?: Photo;
  result?: Result;
  /** Why the last picture led nowhere. */
  problem?: string;
}

interface Shot<Result> extends ShotState<Result> {
  take(shoot: () => Promise<Photo>): Promise<void>;
  /** Opens the review of a picture that was taken with no shutter. */
  show(photo: Photo, result: Result): void;
  fail(problem: string): void;
  discard(): void;
}

/** One picture, from the shutter to the end of its review. It is released on every way out. */
export function useShot<Result>(read: (photo: Photo) => Promise<Result | null>): Shot<Result> {
  const { sound } = useSettings().settings;
  const [state, setState] = useState<ShotState<Result>>({});
  const held = useRef<Photo>(undefined);
  const open = useRef(true);
  const release = useEffectEvent(() => {
    held.current?.release();
    held.current = undefined;
  });
  // A picture is released once it has left the screen, since a phone cannot draw a released one.
  useEffect(() => {
    if (!state.busy && !state.photo) release();
  }, [state]);
  useEffect(() => {
    open.current = true;
    return () => {
      open.current = false;
      release();
    };
  }, []);

  const fail = (problem: string): void => {
    setState({ problem });
    if (open.current) signal('wrong', sound);
  };
  const take = async (shoot: () => Promise<Photo>): Promise<void> => {
    setState({ busy: true });
    const photo = await shoot().catch(() => null);
    if (!photo) return fail('The camera took no picture, try again');
    if (!open.current) return photo.release();
    held.current = photo;
    setState({ busy: true, photo });
    await read(photo).then(
      (result) => (result ? setState({ photo, result }) : fail('Nothing readable, try again')),
      () => fail('The text reader failed. Try again, or use another input mode'),
    );
  };
  const show = (photo: Photo, result: Result): void => {
    if (!open.current) return photo.release();
    held.current = photo;
    setState({ photo, result });
  };
  return { ...state, take, show, fail, discard: () => setState({}) };
}
