botanical: Satureja hortensis
family: Lamiaceae
group: herb
life: annual
part: leaf
sun: full
frost: tender
waterEveryDays: 5
harvest: { days: 65, from: sowing }
soilPh: [6.0, 7.5]
spacingCm: 20
depthCm: 0.2
weeks:
  startIndoors: [-6, -4]
  plantOut: [1, 4]
  sow: [0, 8]
problems: [damping-off, root-rot, spider-mites]
text:
  en:
    name: Summer savory
    synonyms: [Bean herb]
    care: Grow it beside the beans it is cooked with, and draw a little earth around the top-heavy stems. Cut whole plants for drying just as flowering starts, when they taste most peppery.
    sowing: Scatter thinly on warmed ground with the merest dusting of soil, and allow up to three weeks for seedlings.
    soil: Warm, crumbly and only modestly fed, with a little lime if sour.
  es:
    name: Ajedrea de jardín
    synonyms: [Ajedrea de verano, Saborija]
    care: Ponla junto a los frijoles o judías que luego sazona y arrima algo de tierra a los tallos, que se vencen. Corta la planta entera para secar al empezar la floración, cuando más pica.
    sowing: Siembra ralo en tierra ya templada, apenas espolvoreada por encima, y espera hasta tres semanas.
    soil: Cálido, mullido y poco abonado, con algo de cal si es ácido.
  fr:
    name: Sarriette annuelle
    synonyms: [Sarriette des jardins, Sarriette d'été]
    care: Placez-la près des haricots qu'elle parfumera et buttez un peu ses tiges, qui versent. Coupez les pieds entiers à sécher en tout début de floraison, quand ils sont le plus poivrés.
    sowing: Semez clair en terre réchauffée, sous un simple voile de terreau, et comptez jusqu'à trois semaines de levée.
    soil: Chaud, meuble et peu fumé, légèrement chaulé s'il est acide.
  de:
    name: Sommer-Bohnenkraut
    synonyms: [Bohnenkraut, Pfefferkraut]
    care: Neben die Bohnen setzen, die es später würzt, und die kopflastigen Stängel leicht anhäufeln. Zum Trocknen ganze Pflanzen bei Blühbeginn schneiden, dann schmecken sie am pfeffrigsten.
    sowing: Dünn auf erwärmten Boden säen, nur hauchfein übersieben und bis zu drei Wochen auf die Keimlinge warten.
    soil: Warm, krümelig und mäßig gedüngt, auf saurem Grund etwas gekalkt.
  pt:
    name: Segurelha
    synonyms: [Segurelha-de-verão, Segurelha-das-hortas]
    care: Plante ao lado do feijão que ela vai temperar e chegue terra às hastes, que tombam. Corte a planta inteira para secar no início da florada, quando está mais picante.
    sowing: Semeie ralo em terra já aquecida, só polvilhando por cima, e espere até três semanas pelas plântulas.
    soil: Quente, fofo e pouco adubado, com algum calcário se for ácido.
  it:
    name: Santoreggia annua
    synonyms: [Santoreggia estiva, Erba cerea]
    care: Coltivarla accanto ai fagioli che insaporirà e rincalzare un poco gli steli, che si piegano. Tagliare le piante intere da essiccare a inizio fioritura, quando sono più pepate.
    sowing: Seminare rado su terra già tiepida, con appena un velo sopra, e attendere fino a tre settimane.
    soil: Caldo, friabile e poco concimato, con un po' di calce se acido.
  tr:
    name: Sater
    synonyms: [Yaz sateri, Çibriska, Anık]
    care: Yemeğine katılacağı fasulyenin yanında yetiştirin, yatmaya eğilimli saplara biraz toprak çekin. Kurutmak için çiçek başlangıcında, tadı en keskinken bütün bitkiyi kesin.
    sowing: Isınmış toprağa seyrek serpip üstüne incecik toprak eleyin; çıkış üç haftayı bulabilir.
    soil: Sıcak, ufalanan, az gübreli toprak; asitliyse biraz kireç verin.
  ar:
    name: ندغ بستاني
    synonyms: [ندغ صيفي, صعتر البساتين]
    care: ازرعه بجوار الفاصولياء التي يتبّلها، وكوّم قليلًا من التراب حول سيقانه الميالة. اقطع النبات كاملًا للتجفيف مع بدء الإزهار حين يكون طعمه ألذع.
    sowing: انثر البذور خفيفًا على أرض دافئة مع رشة تراب رقيقة، وانتظر الإنبات حتى ثلاثة أسابيع.
    soil: دافئة مفككة قليلة التسميد، مع شيء من الجير إن كانت حامضية.
