import { existsSync } from 'node:fs';
import { availableParallelism, totalmem } from 'node:os';
import type { ModelPlatform } from '../answer-model.ts';
import { locateModel } from './model-file.ts';

/** Both are Apache 2.0 and know over 100 languages. This one is 2.5 GB, and can use tools. */
const LARGER = 'unsloth/Qwen3-4B-Instruct-2507-GGUF/Qwen3-4B-Instruct-2507-Q4_K_M.gguf';
/** 1.1 GB, in the 4-bit form that llama.cpp repacks whole for AVX2 and Arm. */
const SMALLER = 'unsloth/Qwen3-1.7B-GGUF/Qwen3-1.7B-Q4_0.gguf';

/** With fewer, the larger model reads for well over eight seconds before its first word. */
const ENOUGH_CORES = 16;
const ENOUGH_BYTES = 7.5 * 2 ** 30;

export interface Machine {
  hasGpu: boolean;
  cores: number;
  memoryBytes: number;
}

/** Apple silicon, or the driver of an NVIDIA card. */
export function thisMachine(): Machine {
  return {
    hasGpu: process.platform === 'darwin' ? process.arch === 'arm64' : existsSync('/dev/nvidiactl'),
    cores: availableParallelism(),
    memoryBytes: Math.min(totalmem(), process.constrainedMemory() || Infinity),
  };
}

/** `MODEL_FILE`, or else a default that is on disk, or else, if it may be downloaded, the one that suits the machine. */
export function embeddedModelName(platform: ModelPlatform, machine = thisMachine()): string | undefined {
  const { MODEL_FILE, PUBLIC_SOURCES } = platform.config;
  const isFast = (machine.hasGpu || machine.cores >= ENOUGH_CORES) && machine.memoryBytes >= ENOUGH_BYTES;
  const defaults = isFast ? [LARGER, SMALLER] : [SMALLER, LARGER];
  const onDisk = defaults.find((name) => typeof locateModel(name, platform) === 'string');
  return MODEL_FILE ?? onDisk ?? (PUBLIC_SOURCES === 'on' ? defaults[0] : undefined);
}
