import { dayOf, formatDay, shiftDay } from '@duocmua/domain/dates';
import { REGION_CODES, regionName } from '@duocmua/domain/places';
import { readPriceTable } from '@duocmua/domain/priceTables';

import { publishRecords, reviewRecords } from '../functions/src/prices';

import { connectAdmin } from './admin';
import { devLayout } from './run/devStack';

const SIZES = [200, 5000];
const DAYS = 3;
const today = dayOf(Date.now());

/** The hardest table of its size: every row is a series of its own. */
function tableOf(size: number, age: number): string {
  const rows = Array.from({ length: size }, (_, at) => {
    const item = Math.floor(at / REGION_CODES.length);
    const region = regionName(REGION_CODES[at % REGION_CODES.length], 'vi');
    const day = formatDay(shiftDay(today, -age));
    return `${item % 2 ? 'Phân bón' : 'Nông sản'};Mặt hàng số ${item};đ/kg;${region};5.900 - 6.${age}00;${day};Sở Công Thương`;
  });
  return ['Loại;Mặt hàng;Đơn vị;Vùng;Giá;Ngày;Nguồn', ...rows].join('\n');
}

async function timed<T>(work: () => T): Promise<[Awaited<T>, string]> {
  const [start, cpuStart] = [Date.now(), process.cpuUsage()];
  const result = await work();
  const { user, system } = process.cpuUsage(cpuStart);
  return [
    result,
    `${Date.now() - start} ms (${Math.round((user + system) / 1000)} of CPU)`,
  ];
}

/** Publishes to a project of its own on the stack that `npm run dev` has started. */
async function timeTables(size: number): Promise<void> {
  const { ports } = devLayout();
  const { db, close } = connectAdmin(ports, `demo-prices-${Date.now()}`);
  const store = { db, clock: Date };
  for (let age = DAYS - 1; age >= 0; age--) {
    const text = tableOf(size, age);
    const [{ records }, parse] = await timed(() => readPriceTable(text, today));
    const [{ concerns }, review] = await timed(() => reviewRecords(store, records));
    const confirmed = concerns.map(({ id }) => id);
    const [, publish] = await timed(() => publishRecords(store, { records, confirmed }));
    console.log(
      `${records.length} rows, day ${DAYS - age}: parse ${parse}, review ${review}, publish ${publish}`,
    );
  }
  await close();
}

(async () => {
  for (const size of SIZES) {
    await timeTables(size);
  }
})();
