// On the web, expo-camera loads its decoder from a CDN. The preview uses the browser's own, where
// there is one.
import { useEffect, useEffectEvent, useRef, useState } from 'react';

const FRAME_MS = 150;

const openCamera = () =>
  navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
const closeCamera = (stream) => stream.getTracks().forEach((track) => track.stop());

export function useCameraAccess() {
  const [available, setAvailable] = useState(false);
  useEffect(() => {
    if (!window.BarcodeDetector) return;
    navigator.permissions
      .query({ name: 'camera' })
      .then(({ state }) => setAvailable(state !== 'denied'));
  }, []);
  async function request() {
    const granted = await openCamera()
      .then(closeCamera)
      .then(
        () => true,
        () => false,
      );
    setAvailable(granted);
    return granted;
  }
  return { available, request };
}

export function BarcodeCamera({ onCode }) {
  const video = useRef(null);
  const report = useEffectEvent(onCode);
  useEffect(() => {
    const element = video.current;
    const detector = new window.BarcodeDetector();
    const opening = openCamera().then((stream) => (element.srcObject = stream));
    const timer = setInterval(async () => {
      if (element.readyState < element.HAVE_CURRENT_DATA) return;
      for (const { rawValue } of await detector.detect(element)) report(rawValue);
    }, FRAME_MS);
    return () => {
      clearInterval(timer);
      opening.then(closeCamera);
    };
  }, []);
  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      style={{ flex: 1, minHeight: 0, objectFit: 'cover' }}
    />
  );
}
