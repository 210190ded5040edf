import XmlBuilder from 'fast-xml-builder';

import type { Listing, Refusal } from '../feeds/feed.ts';

export type Agency = 'kma' | 'airKorea';

export interface Reply {
  status: number;
  contentType: string;
  body: string;
}

const DEFAULT_PAGE_SIZE = 10;

const xml = new XmlBuilder({ suppressEmptyNode: true });

export const jsonReply = (status: number, content: object): Reply => ({
  status,
  contentType: 'application/json;charset=UTF-8',
  body: JSON.stringify(content),
});

export const xmlReply = (content: object): Reply => ({
  status: 200,
  contentType: 'text/xml;charset=UTF-8',
  body: `<?xml version="1.0" encoding="UTF-8"?>${xml.build(content)}`,
});

/** Each agency has its own parameter for JSON and ignores the other's. */
const wantsJson = (agency: Agency, query: URLSearchParams): boolean =>
  query.get(agency === 'kma' ? 'dataType' : 'returnType')?.toLowerCase() ===
  'json';

const countAsked = (text: string | null, usual: number): number =>
  /^[1-9]\d*$/.test(text ?? '') ? Number(text) : usual;

const responseOf = (
  agency: Agency,
  query: URLSearchParams,
  isJson: boolean,
  { totalCount, page }: Listing
): object => {
  const pageNo = countAsked(query.get('pageNo'), 1);
  const numOfRows = countAsked(query.get('numOfRows'), DEFAULT_PAGE_SIZE);
  const rows = page((pageNo - 1) * numOfRows, pageNo * numOfRows);

  if (agency === 'kma') {
    return {
      header: { resultCode: '00', resultMsg: 'NORMAL_SERVICE' },
      body: {
        dataType: isJson ? 'JSON' : 'XML',
        items: { item: rows },
        pageNo,
        numOfRows,
        totalCount,
      },
    };
  }
  const header = { resultMsg: 'NORMAL_CODE', resultCode: '00' };
  return isJson
    ? { body: { totalCount, items: rows, pageNo, numOfRows }, header }
    : {
        header,
        body: { items: { item: rows }, numOfRows, pageNo, totalCount },
      };
};

/** Wraps a feed's answer as its agency does. XML is the default. */
export const envelop = (
  agency: Agency,
  query: URLSearchParams,
  answer: Listing | Refusal
): Reply => {
  const isJson = wantsJson(agency, query);
  const response =
    'resultCode' in answer
      ? { header: answer }
      : responseOf(agency, query, isJson, answer);
  return isJson ? jsonReply(200, { response }) : xmlReply({ response });
};
