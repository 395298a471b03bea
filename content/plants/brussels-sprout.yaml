botanical: Brassica oleracea var. gemmifera
family: Brassicaceae
group: vegetable
life: annual
part: leaf
sun: full
frost: hardy
waterEveryDays: 4
harvest:
  days: 120
  from: transplanting
soilPh: [6.2, 7.2]
spacingCm: 60
depthCm: 1
weeks:
  startIndoors: [-4, 0]
  plantOut: [2, 8]
problems: [aphids, whitefly, cabbage-caterpillars, clubroot, birds]
text:
  en:
    name: Brussels sprout
    synonyms: [Sprouts]
    care: Stake the tall stems against autumn gales and strip yellow leaves. Pick from the bottom up; frost sweetens the buttons.
    sowing: It needs the whole season, so start in spring for a winter crop.
    soil: Very firm, since loose ground gives open, blown sprouts.
  es:
    name: Col de Bruselas
    synonyms: [Repollito de Bruselas]
    care: Entutora los tallos contra el viento de otoño y quita las hojas amarillas. Recoge de abajo arriba; la helada endulza las yemas.
    sowing: "Necesita toda la temporada: empieza en primavera para cosechar en invierno."
    soil: Muy asentado, porque en tierra suelta las yemas salen abiertas.
  fr:
    name: Chou de Bruxelles
    synonyms: []
    care: Tuteurez les tiges contre les vents d'automne et ôtez les feuilles jaunes. Cueillez de bas en haut ; le gel adoucit les pommes.
    sowing: "Il lui faut toute la saison : semez au printemps pour récolter en hiver."
    soil: Bien tassé, car une terre soufflée donne des pommes ouvertes.
  de:
    name: Rosenkohl
    synonyms: [Kohlsprossen]
    care: Die hohen Strünke gegen Herbststürme stützen und gelbe Blätter entfernen. Von unten nach oben pflücken; Frost macht die Röschen süßer.
    sowing: Er braucht die ganze Saison, also im Frühjahr für den Winter säen.
    soil: Sehr fest, denn in lockerer Erde bleiben die Röschen offen.
  pt:
    name: Couve-de-bruxelas
    synonyms: []
    care: Tutore os caules contra o vento de outono e tire as folhas amarelas. Colha de baixo para cima; a geada adoça os brotos.
    sowing: "Precisa da estação inteira: comece na primavera para colher no inverno."
    soil: Bem firme, pois em terra fofa os brotos saem abertos.
  it:
    name: Cavoletto di Bruxelles
    synonyms: [Cavolino di Bruxelles]
    care: Sostieni i fusti contro il vento d'autunno e togli le foglie gialle. Raccogli dal basso in alto; il gelo addolcisce i germogli.
    sowing: "Gli serve tutta la stagione: parti in primavera per raccogliere d'inverno."
    soil: Molto compatto, perché nella terra soffice i cavoletti restano aperti.
  tr:
    name: Brüksel lahanası
    synonyms: []
    care: Uzun gövdeleri güz rüzgârına karşı destekleyin ve sararan yaprakları alın. Aşağıdan yukarı toplayın; don başçıkları tatlandırır.
    sowing: Bütün mevsimi ister; kış hasadı için ilkbaharda başlayın.
    soil: İyice oturmuş toprak; gevşek yerde başçıklar açık kalır.
  ar:
    name: كرنب بروكسل
    synonyms: [ملفوف بروكسل]
    care: تُسند السيقان الطويلة من رياح الخريف وتُنزع الأوراق الصفراء. يُقطف من الأسفل إلى الأعلى، والصقيع يحلّي براعمه.
    sowing: يحتاج إلى الموسم كله، فيُبدأ في الربيع ليُجنى شتاءً.
    soil: تربة شديدة التماسك، ففي الأرض الرخوة تتفتح البراعم.
