botanical: Salvia officinalis
family: Lamiaceae
group: herb
life: perennial
part: leaf
sun: full
frost: hardy
waterEveryDays: 8
harvest:
  days: 75
  from: transplanting
soilPh: [6, 7.5]
spacingCm: 50
depthCm: 0.5
weeks:
  startIndoors: [-8, -6]
  plantOut: [0, 6]
problems: [powdery-mildew, root-rot, spider-mites]
text:
  en:
    name: Sage
    synonyms: [Garden sage]
    care: Shorten the shoots in spring, never in autumn, when soft regrowth would freeze. After about five years the bush sprawls and is best replaced.
    sowing: Easy from seed, though the purple and variegated kinds come only from cuttings.
    soil: Limy and on the dry side, with air moving round the felted leaves.
  es:
    name: Salvia
    synonyms: []
    care: Acorta los brotes en primavera y nunca en otoño, cuando el rebrote tierno se helaría. A los cinco años la mata se desparrama y conviene cambiarla.
    sowing: Nace fácil de semilla, aunque las moradas y variegadas solo salen de esqueje.
    soil: Calizo y tirando a seco, con aire entre sus hojas afelpadas.
  fr:
    name: Sauge
    synonyms: [Sauge officinale]
    care: Raccourcissez les rameaux au printemps, jamais en automne, où la repousse gèlerait. Vers cinq ans, le buisson s'affale et gagne à être remplacé.
    sowing: Facile de semis, mais les pourpres et panachées ne viennent que de bouture.
    soil: Calcaire et plutôt sec, avec de l'air autour des feuilles feutrées.
  de:
    name: Salbei
    synonyms: [Echter Salbei]
    care: Die Triebe im Frühjahr einkürzen, nie im Herbst, wenn der weiche Austrieb erfröre. Nach etwa fünf Jahren fällt der Busch auseinander und wird ersetzt.
    sowing: Leicht aus Samen, purpurne und bunte Sorten aber nur aus Stecklingen.
    soil: Kalkhaltig und eher trocken, mit Luft um die filzigen Blätter.
  pt:
    name: Sálvia
    synonyms: [Salva]
    care: Encurte os ramos na primavera, nunca no outono, quando a brotação tenra queimaria com a geada. Após uns cinco anos a moita se esparrama e é melhor trocá-la.
    sowing: Fácil por semente, mas as roxas e variegadas só vêm de estaca.
    soil: Calcário e mais para seco, com ar circulando entre as folhas aveludadas.
  it:
    name: Salvia
    synonyms: []
    care: Accorcia i rami in primavera, mai in autunno, quando il ricaccio tenero gelerebbe. Dopo circa cinque anni il cespuglio si sfascia e conviene sostituirlo.
    sowing: Facile da seme, ma le varietà viola e variegate vengono solo da talea.
    soil: Calcareo e piuttosto asciutto, con aria attorno alle foglie vellutate.
  tr:
    name: Adaçayı
    synonyms: [Tıbbi adaçayı]
    care: Sürgünleri baharda kısaltın; güzün budarsanız körpe filizler donar. Yaklaşık beş yıl sonra çalı dağılır, yenilemek gerekir.
    sowing: Tohumdan kolay yetişir, ancak mor ve alacalı çeşitler yalnızca çelikle çoğalır.
    soil: Kireçli ve kuruca toprak; tüylü yaprakların çevresi havadar olmalı.
  ar:
    name: ميرمية
    synonyms: [مريمية, سالمية, قصعين]
    care: تُقصّر الأفرع في الربيع لا في الخريف حين يتجمد النمو الغض. وبعد نحو خمس سنوات تتهدل الشجيرة فيحسن استبدالها.
    sowing: سهلة الإكثار بالبذور، لكن الأصناف الأرجوانية والمبرقشة لا تأتي إلا بالعقل.
    soil: تربة كلسية أقرب إلى الجفاف، مع تهوية حول أوراقها المخملية.
