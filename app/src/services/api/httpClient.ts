import { SolapaError, type ErrorBody } from '@solapa/contract';
import axios, { isAxiosError, type AxiosError, type AxiosRequestConfig } from 'axios';
import axiosRetry from 'axios-retry';
import type { AppServices, LocalFile } from '../appServices';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_STALL_TIMEOUT_MS = 60_000;
const RETRY_DELAY_MS = 300;

export type Transport = Pick<AppServices, 'apiUrl' | 'httpAdapter' | 'files'>;

export interface Credentials {
  token: string | null;
  onSessionEnded?: () => void;
}

export interface UploadOptions {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export type Cursor = string | null;

export function withIdempotencyKey(key: string): AxiosRequestConfig {
  return { headers: { 'Idempotency-Key': key } };
}

function toSolapaError({ response }: AxiosError<Partial<ErrorBody> | null>): SolapaError {
  if (!response?.data?.code || !response.data.message) {
    // There was no response, or it came from a proxy instead of our server.
    return new SolapaError(response?.status === 413 ? 'too_large' : 'unreachable');
  }
  return new SolapaError(response.data.code, {
    ...response.data,
    status: response.status,
    retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
  });
}

/** A client is bound to one token, so a request can never be sent as another account. */
export function createHttpClient(
  { apiUrl, httpAdapter, files }: Transport,
  { token, onSessionEnded }: Credentials,
) {
  const instance = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  axiosRetry(instance, {
    retries: 2,
    shouldResetTimeout: true,
    retryDelay: retryCount => retryCount * RETRY_DELAY_MS,
    retryCondition: ({ config, response, code }) =>
      config?.method === 'get' && code !== 'ERR_CANCELED' && (!response || response.status >= 500),
  });

  async function request<Result>(config: AxiosRequestConfig): Promise<Result> {
    try {
      const response = await instance.request<Result>(config);
      // A captive portal answers any request with a page of its own.
      if (String(response.headers['content-type']).includes('text/html'))
        throw new SolapaError('unreachable');
      return response.data;
    } catch (cause) {
      if (!isAxiosError<Partial<ErrorBody> | null>(cause)) throw cause;
      const error = toSolapaError(cause);
      if (error.code === 'unauthenticated') onSessionEnded?.();
      throw error;
    }
  }

  /** Has no overall timeout: it fails only when no byte has moved for UPLOAD_STALL_TIMEOUT_MS. */
  async function upload<Result>(
    config: AxiosRequestConfig<Record<string, string>>,
    file: LocalFile,
    { signal, onProgress }: UploadOptions = {},
  ): Promise<Result> {
    const controller = new AbortController();
    const abort = () => controller.abort();
    signal?.addEventListener('abort', abort);

    const form = new FormData();
    for (const [name, value] of Object.entries(config.data ?? {})) form.append(name, value);
    form.append('file', await files.toUploadPart(file));

    let stallTimer = setTimeout(abort, UPLOAD_STALL_TIMEOUT_MS);
    return request<Result>({
      ...config,
      data: form,
      // Without this, axios labels the body as URL-encoded, which Android refuses to send.
      headers: {
        ...(config.headers as Record<string, string>),
        'Content-Type': 'multipart/form-data',
      },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress({ progress = 0 }) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abort, UPLOAD_STALL_TIMEOUT_MS);
        onProgress?.(Math.min(1, progress));
      },
    }).finally(() => clearTimeout(stallTimer));
  }

  const createWriteMethod =
    (method: string) =>
    <Result = void>(url: string, data: object = {}, config?: AxiosRequestConfig) =>
      request<Result>({ method, url, data, ...config });

  return {
    get: <Result>(url: string, params?: object, signal?: AbortSignal) =>
      request<Result>({ url, params, signal }),
    post: createWriteMethod('post'),
    put: createWriteMethod('put'),
    patch: createWriteMethod('patch'),
    delete: createWriteMethod('delete'),
    upload,
  };
}

export type HttpClient = ReturnType<typeof createHttpClient>;
