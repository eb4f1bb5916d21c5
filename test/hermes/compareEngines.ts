import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createBundle, runOnHermes, runOnNode } from './hermesRuntime';

/** The second zone is west of UTC and has daylight saving time. */
const TIME_ZONES = ['Asia/Seoul', 'America/Los_Angeles'];
const MAX_REPORTED_DIFFERENCE_COUNT = 20;
const EXCERPT_RADIUS = 100;

/** Each line of `outputLines` is a case name, a tab and the result as JSON. */
function parseResults(engine, outputLines) {
  if (outputLines.length === 0) {
    throw new Error(`the scenario printed no result on engine=${engine}`);
  }
  return outputLines.map(line => {
    const [name, json] = line.split('\t');
    if (json === undefined) {
      throw new Error(`unexpected output on engine=${engine}: ${line}`);
    }
    return { name, json };
  });
}

function formatDifference(name, nodeText, hermesText) {
  let offset = 0;
  while (nodeText[offset] === hermesText[offset]) {
    offset++;
  }
  const getExcerpt = text =>
    text.slice(Math.max(0, offset - EXCERPT_RADIUS), offset + EXCERPT_RADIUS);
  return `${name}\n  Node:   ${getExcerpt(nodeText)}\n  Hermes: ${getExcerpt(hermesText)}`;
}

function listDifferences(nodeResults, hermesResults) {
  if (nodeResults.length !== hermesResults.length) {
    return [
      `caseCount=${nodeResults.length} on Node, caseCount=${hermesResults.length} on Hermes`,
    ];
  }
  return nodeResults.flatMap((expected, index) => {
    const actual = hermesResults[index];
    const field = ['name', 'json'].find(key => expected[key] !== actual[key]);
    return field
      ? [formatDifference(expected.name, expected[field], actual[field])]
      : [];
  });
}

function compareInTimeZone(bundlePath, timeZone) {
  const environment = { TZ: timeZone };
  const nodeResults = parseResults('Node', runOnNode(bundlePath, environment));
  const differences = listDifferences(
    nodeResults,
    parseResults('Hermes', runOnHermes(bundlePath, environment)),
  );
  console.log(
    `${timeZone}: ${nodeResults.length} cases, ${differences.length} differences between Hermes and Node`,
  );
  if (differences.length > 0) {
    console.error(
      differences.slice(0, MAX_REPORTED_DIFFERENCE_COUNT).join('\n'),
    );
    process.exitCode = 1;
  }
}

function compareEngines() {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'bapsem-hermes-'));
  try {
    const bundlePath = join(outputDirectory, 'scenario.js');
    createBundle(join(__dirname, 'scenario/printResults.ts'), bundlePath);
    TIME_ZONES.forEach(timeZone => compareInTimeZone(bundlePath, timeZone));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

compareEngines();
