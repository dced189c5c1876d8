import {splitTerms} from './words';

const MIN_ABBREVIATION_LENGTH = 3;

/**
 * English, German, French, Spanish, Italian, Portuguese, Dutch, Scandinavian,
 * Polish, Turkish, Indonesian, Russian, Czech, Hungarian and Romanian.
 */
const NAMES_BY_MONTH = [
  'january, januari, jänner, janvier, enero, gennaio, janeiro, styczeń, stycznia, ocak, январь, января, ledna, ianuarie',
  'february, februari, février, febrero, febbraio, fevereiro, luty, lutego, şubat, февраль, февраля, února, februarie',
  'march, märz, maerz, mrz, mars, marzo, março, maart, mrt, marts, marzec, marca, maret, марта, března, március, martie',
  'april, avril, abril, aprile, kwiecień, kwietnia, nisan, апрель, апреля, dubna, április, aprilie',
  'mayo, maggio, maio, mei, maja, mayıs, май, мая, května, május',
  'june, junio, juin, giugno, junho, czerwiec, czerwca, haziran, июнь, июня, června, június, iunie',
  'july, julio, juillet, luglio, julho, lipiec, lipca, temmuz, июль, июля, července, július, iulie',
  'augustus, augusti, août, agosto, sierpień, sierpnia, ağustos, agustus, августа, srpna, augusztus',
  'september, septembre, septiembre, settembre, setembro, wrzesień, września, eylül, сентябрь, сентября, září, szeptember, septembrie',
  'october, oktober, octobre, octubre, ottobre, outubro, października, ekim, октябрь, октября, října, octombrie',
  'november, novembre, noviembre, novembro, listopada, kasım, ноябрь, ноября, listopadu, noiembrie',
  'december, dezember, décembre, diciembre, dicembre, dezembro, desember, grudzień, grudnia, aralık, декабрь, декабря, prosince, decembrie',
].map(splitTerms);

/** Returns the month, in 1..12, of a normalized name or of an abbreviation that fits only one month. */
export function findMonthNumber(word: string): number | undefined {
  if (word.length < MIN_ABBREVIATION_LENGTH) {
    return undefined;
  }
  const monthNumbers = NAMES_BY_MONTH.flatMap((names, index) =>
    names.some(name => name.startsWith(word)) ? [index + 1] : [],
  );
  return monthNumbers.length === 1 ? monthNumbers[0] : undefined;
}
