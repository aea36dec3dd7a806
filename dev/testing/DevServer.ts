import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { testClient } from './testClient';

const BINARY_PATH = path.join(__dirname, '../../server/bin/countersign-dev');

export type Organization = 'harbor' | 'northfield';

/** `minimal` has users and workflows; `full` adds open and finished work. */
export type Seed = 'minimal' | 'full';

export interface Faults {
  unauthorized: boolean;
  serverError: boolean;
  delayMs: number;
  unreachable: boolean;
  dropResponse: boolean;
  oldVersion: boolean;
}

/** A dev server process with its own data directory and a free loopback port. */
export class DevServer {
  private readonly dataDirectory = mkdtempSync(path.join(tmpdir(), 'countersign-test-'));
  private address = '127.0.0.1:0';
  private child?: ChildProcess;

  private constructor(private readonly seed: Seed) {}

  static async start(seed: Seed = 'minimal'): Promise<DevServer> {
    const server = new DevServer(seed);
    await server.spawnProcess();
    return server;
  }

  getUrl(organization: Organization = 'harbor'): string {
    return `http://${this.address}/${organization}`;
  }

  /** Turns the named faults on and every other fault off. */
  async setFaults(faults: Partial<Faults>, organization: Organization = 'harbor'): Promise<void> {
    await testClient.put(`${this.getUrl(organization)}/dev/faults`, faults);
  }

  /** Kills the process and starts another on the same port and data. */
  async restart(): Promise<void> {
    await this.killProcess();
    await this.spawnProcess();
  }

  async stop(): Promise<void> {
    await this.killProcess();
    rmSync(this.dataDirectory, { recursive: true, force: true });
  }

  private async spawnProcess(): Promise<void> {
    const flags = ['-data-dir', this.dataDirectory, '-listen', this.address, '-seed', this.seed];
    const child = spawn(BINARY_PATH, flags);
    this.child = child;
    let errorOutput = '';
    child.stderr.on('data', (chunk) => (errorOutput += chunk));

    this.address = await new Promise((resolve, reject) => {
      createInterface(child.stdout).on('line', (line) => {
        const address = /^Listening on http:\/\/(\S+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
      child.on('error', reject);
      child.on('close', (code) => reject(new Error(`Dev server exited with code ${code}: ${errorOutput}`)));
    });
  }

  private async killProcess(): Promise<void> {
    if (this.child?.kill('SIGKILL')) await once(this.child, 'exit');
  }
}
