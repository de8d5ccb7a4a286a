// Holds what the server sends to an approved platform to the official OpenAPI files and XML schemas.
// Those are kept elsewhere, so the argument names their folder: openapi/, cdar/ and flux10/.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afnorPlatform } from '@vtc/server/src/adapters/platform/afnor-platform';
import { startStandInPlatform } from '@vtc/server/test/stand-ins/platform/stand-in-platform';
import { A_HOTEL, A_PASSENGER } from '@vtc/server/test/support/examples';
import {
  A_BELGIAN_AGENCY,
  A_SWISS_AGENCY,
  aConnectedDriver,
} from '@vtc/server/test/support/platform';
import { startScratchServer } from '@vtc/server/test/support/scratch-server';
import { succeed } from '@vtc/server/test/support/test-driver';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { memoize } from 'es-toolkit';
import { get } from 'es-toolkit/compat';
import { XmlDocument, XsdValidator } from 'libxml2-wasm';
import { xmlRegisterFsInputProviders } from 'libxml2-wasm/lib/nodejs.mjs';

const [folder] = process.argv.slice(2);
assert(folder, 'usage: check-platform-contract.ts DIR');

const XML_SCHEMAS = {
  CDAR: 'cdar/CrossDomainAcknowledgementAndResponse_100pD22B.xsd',
  FRR: 'flux10/ereporting.xsd',
};

const XML_KINDS = {
  'status 212': /<ram:ValueAmount currencyID="EUR">\d/,
  'status 212 of a refund': /<ram:ValueAmount currencyID="EUR">-/,
  'flux 10.1': /<TransactionsReport>.*<Invoice>/,
  'flux 10.2': /<PaymentsReport>.*<Invoice>/,
  'flux 10.3': /<TransactionsReport>.*<Transactions>/,
  'flux 10.4': /<PaymentsReport>.*<Transactions>/,
  'corrected report': /<TypeCode>RE</,
};

const ajv = addFormats(new Ajv({ strict: false, unicodeRegExp: false }));

const apiOf = memoize((service) => {
  const api = JSON.parse(readFileSync(resolve(folder, `openapi/${service}-1.3.0.json`), 'utf8'));
  return {
    ...api,
    validatorOf: memoize((schema) => ajv.compile({ ...schema, components: api.components })),
  };
});

function operationOf({ method, routeOptions }) {
  const [, service, path] = routeOptions.url.replace(/:(\w+)/, '{$1}').match(/^\/([\w-]+)(.*)/);
  const api = apiOf(service);
  const operation = api.paths[path]?.[method.toLowerCase()];
  assert(operation, `${method} ${path} is not in ${service}`);
  return {
    ...operation,
    contentOf: (part) => (part.$ref ? get(api, part.$ref.split('/').slice(1)) : part).content,
    check(schema, value) {
      const validate = api.validatorOf(schema);
      assert(validate(value), `${operation.operationId}: ${ajv.errorsText(validate.errors)}`);
    },
  };
}

async function checkForm({ check }, { schema, encoding }, form) {
  // A parsed form keeps the type of a file, and not that of a field.
  const { type } = form.get('file');
  assert(encoding.file.contentType.split(', ').includes(type), `the file is ${type}`);
  check(schema, {
    file: await form.get('file').text(),
    flowInfo: JSON.parse(form.get('flowInfo')),
  });
}

/** Checks the stand-in's reply too, as the adapter's tests rest on it. */
async function checkExchange({ request, status, reply }) {
  const operation = operationOf(request);
  const { parameters = [], requestBody, responses, contentOf, check } = operation;
  const given = { header: request.headers, path: request.params, query: request.query };
  for (const name of Object.keys(request.query))
    assert(
      parameters.some((known) => known.name === name),
      `unknown parameter ${name}`,
    );
  for (const { name, in: place, required, schema } of parameters) {
    const value = given[place][place === 'header' ? name.toLowerCase() : name];
    if (required || value !== undefined) check(schema, value);
  }
  if (requestBody) {
    const content = contentOf(requestBody)[request.headers['content-type'].split(';')[0]];
    if (request.body instanceof FormData) await checkForm(operation, content, request.body);
    else check(content.schema, request.body);
  }
  if (typeof reply === 'string')
    check(contentOf(responses[status])['application/json'].schema, JSON.parse(reply));
  return operation.operationId;
}

function checkXml(flows) {
  xmlRegisterFsInputProviders();
  const files = Object.entries(XML_SCHEMAS).flatMap(([syntax, path]) => {
    const url = resolve(folder, path);
    const schema = XsdValidator.fromDoc(XmlDocument.fromBuffer(readFileSync(url), { url }));
    return flows
      .filter(({ flowSyntax }) => flowSyntax === syntax)
      .map(({ base64 }) => {
        const file = Buffer.from(base64, 'base64');
        schema.validate(XmlDocument.fromBuffer(file));
        return String(file);
      });
  });
  for (const [kind, mark] of Object.entries(XML_KINDS))
    assert(
      files.some((xml) => mark.test(xml)),
      `no ${kind} was sent`,
    );
  return files.length;
}

async function tradeForTwoMonths(server, profile) {
  await server.setClock('2027-09-14T10:00:00Z');
  const driver = await aConnectedDriver(server, { profile });
  const invoices = [];
  for (const client of [A_HOTEL, A_PASSENGER, A_BELGIAN_AGENCY, A_SWISS_AGENCY]) {
    const order = await driver.addOrder({ clientId: (await driver.addClient(client)).id });
    const deposit = await succeed(driver.deposit(order, 20_00));
    await succeed(driver.pay(deposit, 20_00));
    await succeed(driver.credit(deposit, 5_00));
    await succeed(driver.refund(deposit, 5_00));
    invoices.push(await succeed(driver.invoice([order])));
    await succeed(driver.credit(invoices.at(-1), 5_00));
  }
  await server.setClock('2027-11-02T10:00:00Z');
  await server.runJobs();

  for (const invoice of invoices)
    await succeed(driver.pay(invoice, 10_00, { paidOn: '2027-09-20' }));
  await server.runJobs();
  return driver;
}

const flowFolder = await mkdtemp(join(tmpdir(), 'vtc-platform-'));
const platform = await startStandInPlatform(flowFolder);
const server = await startScratchServer({ ports: { platform: afnorPlatform(platform.options) } });
try {
  const exchanges = [];
  platform.behaviour.onExchange = (exchange) => exchanges.push(exchange);
  for (const profile of [{}, { vatRate: 0 }, { vatOnDebits: true }]) {
    const driver = await tradeForTwoMonths(server, profile);
    await platform.answerInvoice(driver.id, { number: 'F-2027-0001', status: 'received' });
  }

  const flows = await platform.received();
  assert.deepEqual(
    flows.flatMap(({ acknowledgement }) => acknowledgement.details ?? []),
    [],
  );
  const operations = new Set(await Promise.all(exchanges.map(checkExchange)));
  assert.deepEqual([...operations].sort(), [
    'createFlow',
    'getFlow',
    'searchDirectoryLine',
    'searchFlows',
  ]);
  console.log(
    `${exchanges.length} calls and ${checkXml(flows)} XML files follow the official contracts.`,
  );
} finally {
  await server.close();
  await platform.service.close();
  await rm(flowFolder, { recursive: true });
}
