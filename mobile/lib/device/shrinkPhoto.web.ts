/** expo-image-manipulator resamples in the page, which then stands still for seconds. A worker does it here. */
export async function shrinkPhoto(
  uri: string,
  longEdge: number,
): Promise<string | undefined> {
  const photo = await (await fetch(uri)).blob();
  const worker = new Worker("/app/shrink-photo.js");
  try {
    const bytes = await new Promise<ArrayBuffer | undefined>(
      (resolve, reject) => {
        worker.onmessage = ({ data }) => resolve(data);
        worker.onerror = () =>
          reject(
            new Error(
              "Part of the app didn’t load. Reload it and add the photo again.",
            ),
          );
        worker.postMessage({ photo, longEdge });
      },
    );
    return (
      bytes && URL.createObjectURL(new Blob([bytes], { type: "image/jpeg" }))
    );
  } finally {
    worker.terminate();
    URL.revokeObjectURL(uri);
  }
}
