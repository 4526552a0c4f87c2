// Every list is ordered from the most frequent entry to the rarest.

const ENGLISH_WORDS = `the and to a of in for with on we it was at about from this after before then
  today morning work time call walk coffee home week plan meeting dinner book friend project train
  garden notes evening lunch read idea weekend family rain music office draft market kitchen letter
  budget river recipe doctor ticket window museum bicycle birthday holiday library station review
  painting invoice concert harbor mountain neighbor passport workshop balcony orchard deadline
  festival umbrella notebook lighthouse`.split(/\s+/);

const SYLLABLES = `ba ce di fo gu ha je ki lo mu na pe ri so tu va we yo mar len tis cor dun pel
  ran sil ton ver`.split(/\s+/);

/** Returns `count` distinct pronounceable words, at most `SYLLABLES.length ** 3`. */
function createRareWords(count: number): string[] {
  const base = SYLLABLES.length;
  return Array.from({ length: count }, (_, index) =>
    [1, base, base ** 2].map((unit) => SYLLABLES[Math.floor(index / unit) % base]).join(''),
  );
}

export const WORDS = [...ENGLISH_WORDS, ...createRareWords(20_000)];

export const CJK_WORDS =
  `今天 我们 工作 朋友 时间 北京 开会 晚饭 读书 周末 计划 散步 咖啡 家人 项目 天气
  火车 电影 学习 旅行 医生 生日 音乐 花园 市场 地图 展览 雨伞 灯塔 邮局`.split(/\s+/);

export const TAGS = [
  ...'work home health travel reading walks garden money cooking music family 读书'.split(' '),
  ...createRareWords(200),
];

export const PEOPLE = 'sam mum ana leo kim dad noor jonas mei priya tom ines 小王'.split(' ');
