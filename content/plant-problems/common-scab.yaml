kind: disease
text:
  en:
    name: Common scab
    signs: Rough corky patches mark the skin of potatoes and beet, but the flesh stays good to eat.
    remedy: Keep the soil moist while tubers are forming and do not add lime or wood ash beforehand. Plant clean seed of tolerant varieties.
  es:
    name: Sarna común
    signs: Costras ásperas como corcho marcan la piel de patatas y remolachas, pero la pulpa sigue siendo comestible.
    remedy: Mantén húmedo el suelo al formarse los tubérculos y no añadas antes cal ni ceniza. Planta semilla limpia de variedades tolerantes.
  fr:
    name: Gale commune
    signs: Des plaques liégeuses marquent la peau des pommes de terre et des betteraves, dont la chair reste bonne.
    remedy: Gardez le sol frais pendant la tubérisation, sans chaux ni cendre au préalable. Utilisez des plants sains de variétés tolérantes.
  de:
    name: Kartoffelschorf
    signs: Raue, korkige Stellen zeichnen die Schale von Kartoffeln und Rüben, das Innere bleibt genießbar.
    remedy: Den Boden beim Knollenansatz feucht halten und vorher weder Kalk noch Holzasche geben. Sauberes Pflanzgut toleranter Sorten legen.
  pt:
    name: Sarna-comum
    signs: Placas ásperas como cortiça marcam a casca de batatas e beterrabas, mas a polpa continua boa.
    remedy: Mantenha o solo úmido na formação dos tubérculos e não ponha calcário nem cinza antes. Plante batata-semente sadia de variedades tolerantes.
  it:
    name: Scabbia comune
    signs: Croste suberose segnano la buccia di patate e barbabietole, ma la polpa resta buona.
    remedy: Tieni umido il terreno mentre si formano i tuberi e non dare prima calce né cenere. Pianta tuberi sani di varietà tolleranti.
  tr:
    name: Adi uyuz
    signs: Patates ve pancar kabuğunda mantarımsı pürüzlü lekeler olur, ama içi yenebilir.
    remedy: Yumru bağlarken toprağı nemli tutun, öncesinde kireç veya odun külü vermeyin. Toleranslı çeşitlerin temiz tohumluğunu dikin.
  ar:
    name: الجرب العادي
    signs: بقع فلينية خشنة على قشرة البطاطس والشمندر، ويبقى اللب صالحًا للأكل.
    remedy: أبقِ التربة رطبة أثناء تكوّن الدرنات ولا تضف قبلها جيرًا أو رمادًا. ازرع تقاوي نظيفة من أصناف متحملة.
