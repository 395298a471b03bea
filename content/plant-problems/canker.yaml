kind: disease
text:
  en:
    name: Canker
    signs: Sunken, cracked or gumming patches of bark widen until the branch beyond them dies.
    remedy: Cut back to clean wood on a dry day, pruning stone fruit only in summer. Prevent bark wounds and wet feet.
  es:
    name: Chancro
    signs: Zonas de corteza hundidas, agrietadas o con goma crecen hasta secar la rama por encima.
    remedy: Corta hasta madera limpia en un día seco, y poda los frutales de hueso solo en verano. Evita heridas en la corteza y suelos encharcados.
  fr:
    name: Chancre
    signs: Des plages d’écorce creusées, fendues ou gommeuses s’élargissent jusqu’à tuer la branche au-delà.
    remedy: Recoupez au bois sain par jour sec, en ne taillant les fruitiers à noyau qu’en été. Évitez blessures d’écorce et sol détrempé.
  de:
    name: Obstbaumkrebs
    signs: Eingesunkene oder rissige Rindenstellen, teils mit Gummifluss, wachsen, bis der Ast darüber abstirbt.
    remedy: An einem trockenen Tag bis ins gesunde Holz schneiden, Steinobst nur im Sommer. Rindenwunden und nasse Standorte vermeiden.
  pt:
    name: Cancro
    signs: Áreas de casca afundadas, rachadas ou com goma crescem até secar o ramo acima delas.
    remedy: Corte até o lenho limpo em dia seco, podando frutíferas de caroço só no verão. Evite ferir a casca e encharcar o pé.
  it:
    name: Cancro rameale
    signs: Zone di corteccia depresse, screpolate o gommose si allargano fino a seccare il ramo soprastante.
    remedy: Taglia fino al legno sano in un giorno asciutto, potando le drupacee solo d’estate. Evita ferite alla corteccia e ristagni.
  tr:
    name: Dal kanseri
    signs: Kabuktaki çökük, çatlak veya zamklı yerler genişler ve üstteki dal kurur.
    remedy: Kuru bir günde temiz oduna kadar kesin; sert çekirdeklileri yalnız yazın budayın. Kabuğu yaralamayın, dipte su bırakmayın.
  ar:
    name: تقرح الأغصان
    signs: تتسع في القلف مناطق غائرة أو متشققة أو مصمّغة حتى يموت الفرع فوقها.
    remedy: اقطع حتى الخشب النظيف في يوم جاف، ولا تقلّم اللوزيات إلا صيفًا. تجنّب جرح القلف وركود الماء.
