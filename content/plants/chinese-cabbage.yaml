botanical: Brassica rapa subsp. pekinensis
family: Brassicaceae
group: vegetable
life: annual
part: leaf
sun: full
frost: halfHardy
waterEveryDays: 2
harvest:
  days: 70
  from: sowing
soilPh: [6.2, 7.2]
spacingCm: 35
depthCm: 1
autumnWeeks: [-12, -9]
problems: [flea-beetles, slugs, clubroot, soft-rot, bolting]
text:
  en:
    name: Chinese cabbage
    synonyms: [Napa cabbage]
    care: Its shallow roots must never dry out, and fine mesh saves the soft leaves from beetles. Wrapped heads keep for weeks in a cold cellar.
    sowing: Sow after midsummer; cold nights and long days send spring plants to flower.
    soil: Spongy with compost, and limed where it is sour.
  es:
    name: Col china
    synonyms: [Repollo chino]
    care: Sus raíces someras no deben secarse nunca, y una malla fina libra de pulguillas a las hojas tiernas. Envuelta, dura semanas en un sótano frío.
    sowing: Siembra pasado el solsticio de verano; las noches frías y los días largos la espigan.
    soil: Mullido con compost, y encalado si es ácido.
  fr:
    name: Chou chinois
    synonyms: [Pé-tsaï]
    care: Ses racines superficielles ne doivent jamais sécher, et un voile fin protège ses feuilles tendres des altises. Emballé, il se garde des semaines en cave.
    sowing: Semez après le solstice d'été ; nuits froides et jours longs le font monter.
    soil: Assoupli au compost, et chaulé s'il est acide.
  de:
    name: Chinakohl
    synonyms: [Pekingkohl]
    care: Die flachen Wurzeln dürfen nie austrocknen, und ein feines Netz hält Erdflöhe vom zarten Laub fern. Eingewickelt halten die Köpfe im kalten Keller wochenlang.
    sowing: Erst nach der Sonnenwende säen; kalte Nächte und lange Tage lassen ihn schießen.
    soil: Mit viel Kompost gelockert und, wo sauer, gekalkt.
  pt:
    name: Couve-chinesa
    synonyms: [Acelga-chinesa, Repolho-chinês]
    care: As raízes rasas nunca devem secar, e uma tela fina protege as folhas macias dos besouros. Embrulhada, dura semanas em local frio.
    sowing: Semeie depois do auge do verão; noites frias e dias longos a fazem pendoar.
    soil: Fofo de composto, e com calcário se for ácido.
  it:
    name: Cavolo cinese
    synonyms: [Cavolo di Pechino]
    care: Le radici superficiali non devono mai asciugare e una rete fitta salva le foglie tenere dalle altiche. Incartato, dura settimane in cantina.
    sowing: Semina dopo il solstizio d'estate; notti fredde e giorni lunghi lo mandano a fiore.
    soil: Soffice di compost, e calcitato se acido.
  tr:
    name: Çin lahanası
    synonyms: []
    care: Yüzlek kökleri hiç kurumamalı; ince tül yumuşak yaprakları toprak pirelerinden korur. Sarılı başlar soğuk kilerde haftalarca dayanır.
    sowing: Yaz ortasından sonra ekin; soğuk geceler ve uzun günler sapa kaldırır.
    soil: Kompostla kabartılmış, asitliyse kireçlenmiş toprak.
  ar:
    name: ملفوف صيني
    synonyms: [كرنب صيني]
    care: يجب ألا تجف جذوره السطحية أبدًا، والشبك الدقيق يحمي أوراقه الغضة من الخنافس. تبقى رؤوسه الملفوفة أسابيع في قبو بارد.
    sowing: يُزرع بعد منتصف الصيف، فالليالي الباردة والنهار الطويل يدفعانه إلى الإزهار.
    soil: تربة هشة بالسماد العضوي، يُضاف إليها الجير إن كانت حامضية.
