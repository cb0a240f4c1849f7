import { foldText } from '../../libs/core/rules/fold';

test.each([
  ['  Saint-Étienne, FRANCE ', 'saint etienne france'],
  ['Ar-Raḥmān', 'ar rahman'],
  ['al-ʿAzīz', 'al aziz'],
  ["Mu'min Mu’min Mu´min Muʾmin", 'mumin mumin mumin mumin'],
  ['Straße Łódź Tromsø İzmir Ağrı', 'strasse lodz tromso izmir agri'],
  ['٤٨ ۴۸ ４８', '48 48 48'],
  ['ٱلرَّحْمَـٰنِ', 'الرحمن'],
  ['أحمد، إسلام؛ آباد؟', 'احمد اسلام اباد'],
  ['مكة مکہ مکه ﻣﻜﺔ', 'مكه مكه مكه مكه'],
  ['علي علی على', 'علي علي علي'],
  ['\u200Fلا\u200Cہور\u00A0لاھور', 'لاهور لاهور'],
])('%s folds to %s', (text, folded) => {
  expect(foldText(text)).toBe(folded);
  expect(foldText(folded)).toBe(folded);
});
