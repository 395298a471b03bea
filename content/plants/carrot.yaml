botanical: Daucus carota subsp. sativus
family: Apiaceae
group: vegetable
life: annual
part: root
sun: full
frost: halfHardy
waterEveryDays: 4
harvest:
  days: 75
  from: sowing
soilPh: [6.0, 6.8]
spacingCm: 6
depthCm: 1
weeks:
  sow: [-3, 12]
repeatEveryDays: 21
problems: [carrot-fly, wireworms, leaf-spot, root-knot-nematodes, white-mould]
text:
  en:
    name: Carrot
    synonyms: []
    care: Thin on a still evening and cover with fine mesh, as the scent of bruised leaves draws carrot fly. Draw earth over the shoulders to stop them greening, and store in damp sand.
    sowing: Sow thinly where it is to grow and keep the surface moist for the three weeks it may take to appear.
    soil: Deep and sandy, without the stones or fresh manure that fork the roots.
  es:
    name: Zanahoria
    synonyms: []
    care: Aclara en una tarde sin viento y cubre con malla fina, porque el olor de la hoja rota atrae a la mosca. Tapa los hombros con tierra para que no verdeen y guarda en arena húmeda.
    sowing: Siembra ralo y de asiento, y mantén húmeda la superficie las tres semanas que puede tardar en nacer.
    soil: Profundo y arenoso, sin piedras ni estiércol fresco, que bifurcan la raíz.
  fr:
    name: Carotte
    synonyms: []
    care: Éclaircissez par une soirée calme et posez un voile, car l'odeur des fanes froissées attire la mouche. Recouvrez les collets pour qu'ils ne verdissent pas et conservez dans du sable humide.
    sowing: Semez clair, en place, et gardez la surface humide pendant les trois semaines que peut durer la levée.
    soil: Profond et sableux, sans cailloux ni fumier frais, qui font fourcher les racines.
  de:
    name: Möhre
    synonyms: [Karotte, Gelbe Rübe, Rüebli, Mohrrübe]
    care: An einem windstillen Abend vereinzeln und ein Netz auflegen, denn der Duft verletzten Laubs lockt die Möhrenfliege. Die Köpfe gegen Vergrünen anhäufeln und in feuchtem Sand lagern.
    sowing: Dünn an Ort und Stelle säen und bis zum Auflaufen, oft drei Wochen lang, feucht halten.
    soil: Tief und sandig, ohne Steine und frischen Mist, sonst werden die Wurzeln beinig.
  pt:
    name: Cenoura
    synonyms: []
    care: Desbaste num fim de tarde sem vento e cubra com tela fina, pois o cheiro da folha amassada atrai a mosca. Cubra os ombros com terra para não esverdearem e guarde em areia úmida.
    sowing: Semeie ralo no lugar definitivo e mantenha a superfície úmida nas três semanas que pode levar para nascer.
    soil: Profundo e arenoso, sem pedras nem esterco fresco, que bifurcam a raiz.
  it:
    name: Carota
    synonyms: []
    care: Dirada in una sera senza vento e copri con rete fine, perché l'odore delle foglie rotte attira la mosca. Rincalza i colletti perché non inverdiscano e conserva nella sabbia umida.
    sowing: Semina rado a dimora e tieni umida la superficie per le tre settimane che può impiegare a nascere.
    soil: Profondo e sabbioso, senza sassi né letame fresco, che biforcano le radici.
  tr:
    name: Havuç
    synonyms: [Pürçüklü, Keşir]
    care: Ezilen yaprağın kokusu havuç sineğini çeker; durgun bir akşam seyreltip ince tülle örtün. Omuzları yeşermesin diye toprakla kapatın ve nemli kumda saklayın.
    sowing: Yerine seyrek ekin ve üç haftayı bulabilen çıkışa kadar yüzeyi nemli tutun.
    soil: Derin ve kumlu olmalı; taş ve taze gübre kökleri çatallandırır.
  ar:
    name: جزر
    synonyms: [خيزو, سنارية, زرودية]
    care: خفّ النباتات في مساء ساكن وغطّها بشبك ناعم، فرائحة الورق المهروس تجذب ذبابة الجزر. اردم أكتاف الجذور كي لا تخضرّ، وخزّنها في رمل رطب.
    sowing: ابذره خفيفًا في مكانه الدائم وأبقِ السطح رطبًا حتى الإنبات الذي قد يستغرق ثلاثة أسابيع.
    soil: تربة عميقة رملية بلا حجارة ولا روث طازج، فهما يشعّبان الجذور.
