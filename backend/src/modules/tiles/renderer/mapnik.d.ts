/** The part of node-mapnik that the renderer uses. The package has no type declarations. */
declare module '@mapnik/mapnik' {
  namespace mapnik {
    type Callback<Result> = (error: Error | null, result: Result) => void;

    class Datasource {
      constructor(parameters: { type: string; inline: string });
    }

    interface Layer {
      name: string;
      datasource: Datasource | null;
    }

    interface ImageView {
      encode(format: string, callback: Callback<Buffer>): void;
    }

    class Image {
      constructor(width: number, height: number, options?: { premultiplied: boolean });
      width(): number;
      /** The image's own memory. */
      buffer(): Buffer;
      view(x: number, y: number, width: number, height: number): ImageView;
      premultiplySync(): void;
      resize(
        width: number,
        height: number,
        options: { scaling_method: number },
        callback: Callback<Image>,
      ): void;
      composite(
        source: Image,
        options: { comp_op: number; dx: number; dy: number },
        callback: Callback<Image>,
      ): void;
    }

    class Map {
      constructor(width: number, height: number);
      extent: readonly number[];
      bufferSize: number;
      fromStringSync(xml: string, options: { strict: boolean }): void;
      resize(width: number, height: number): void;
      layers(): Layer[];
      add_layer(layer: Layer): void;
      remove_layer(index: number): void;
      render(image: Image, options: { scale: number }, callback: Callback<Image>): void;
    }

    const compositeOp: { src_atop: number };
    const imageScaling: { bilinear: number };
    const settings: { paths: { input_plugins: string } };
    function registerDatasource(pluginPath: string): void;
    function registerFonts(directory: string): void;
  }
  export default mapnik;
}
