text:
  en:
    name: Myxomatosis
    signs: Eyelids, lips, ears and genitals swell, and the eyes fill with pus.
    vet: Puffy eyelids need a vet the same day, as unvaccinated rabbits rarely recover; some countries require it to be reported.
  es:
    name: Mixomatosis
    signs: Se hinchan párpados, labios, orejas y genitales, y los ojos se llenan de pus.
    vet: Los párpados hinchados requieren veterinario ese día, pues sin vacuna pocos se salvan; algunos países obligan a notificarla.
  fr:
    name: Myxomatose
    signs: Paupières, lèvres, oreilles et parties génitales enflent, et les yeux suppurent.
    vet: Des paupières gonflées imposent une visite le jour même, car un lapin non vacciné guérit rarement ; certains pays exigent sa déclaration.
  de:
    name: Myxomatose
    signs: Lider, Lippen, Ohren und Geschlechtsteile schwellen an, die Augen eitern.
    vet: Mit verquollenen Lidern am selben Tag zum Tierarzt, da Ungeimpfte selten genesen; einige Länder verlangen eine Meldung.
  pt:
    name: Mixomatose
    signs: Pálpebras, lábios, orelhas e genitais incham, e os olhos se enchem de pus.
    vet: Pálpebras inchadas pedem veterinário no dia, pois sem vacina poucos se salvam; alguns países exigem notificação.
  it:
    name: Mixomatosi
    signs: Palpebre, labbra, orecchie e genitali si gonfiano e gli occhi si riempiono di pus.
    vet: Le palpebre gonfie richiedono una visita in giornata, perché i non vaccinati guariscono di rado; alcuni paesi ne impongono la denuncia.
  tr:
    name: Miksomatoz
    signs: Göz kapakları, dudaklar, kulaklar ve üreme organları şişer, gözler irinle dolar.
    vet: Şiş göz kapağı aynı gün veteriner ister; aşısız tavşan nadiren kurtulur, bazı ülkelerde bildirim gerekir.
  ar:
    name: الورم المخاطي
    signs: تتورم الجفون والشفتان والأذنان والأعضاء التناسلية وتمتلئ العينان بالقيح.
    vet: انتفاخ الجفون يستدعي البيطري في يومه، فقلّما يشفى غير المحصَّن، وتلزم بعض الدول بالتبليغ عنه.
