kind: disease
text:
  en:
    name: Soft rot
    signs: Tubers, bulbs or hearts collapse into a wet, stinking mush, in the ground or in store.
    remedy: Avoid waterlogging and harvest gently in dry weather. Store only sound, dry produce and remove any that softens.
  es:
    name: Podredumbre blanda
    signs: Tubérculos, bulbos o cogollos se deshacen en una papilla fétida, en el campo o en el almacén.
    remedy: Evita encharcamientos y cosecha sin golpes en tiempo seco. Guarda solo piezas sanas y secas y retira las que se ablanden.
  fr:
    name: Pourriture molle
    signs: Tubercules, bulbes ou cœurs fondent en bouillie puante, en terre ou en cave.
    remedy: Évitez l’eau stagnante et récoltez sans chocs par temps sec. Ne stockez que du sain et du sec, et retirez ce qui ramollit.
  de:
    name: Nassfäule
    signs: Knollen, Zwiebeln oder Herzen zerfallen im Boden oder Lager zu stinkendem Brei.
    remedy: Staunässe vermeiden und bei trockenem Wetter schonend ernten. Nur Unversehrtes trocken einlagern und Weiches aussortieren.
  pt:
    name: Podridão-mole
    signs: Tubérculos, bulbos ou miolos viram uma papa fétida, no campo ou no depósito.
    remedy: Evite encharcamento e colha sem ferir, em tempo seco. Guarde só o que estiver são e seco e retire o que amolecer.
  it:
    name: Marciume molle
    signs: Tuberi, bulbi o cuori si disfano in una poltiglia fetida, in campo o in magazzino.
    remedy: Evita i ristagni e raccogli senza urti con tempo asciutto. Conserva solo prodotti sani e asciutti e scarta quelli che cedono.
  tr:
    name: Yumuşak çürüklük
    signs: Yumru, soğan veya göbek, tarlada ya da depoda pis kokulu bir lapaya döner.
    remedy: Su birikmesini önleyin, kuru havada zedelemeden hasat edin. Yalnız sağlam ve kuru ürünü depolayın, yumuşayanı ayıklayın.
  ar:
    name: العفن الطري
    signs: تتحول الدرنات أو الأبصال أو القلوب إلى عجينة نتنة في الأرض أو المخزن.
    remedy: تجنّب الغدق واحصد برفق في جو جاف. لا تخزن إلا السليم الجاف واستبعد ما يلين.
