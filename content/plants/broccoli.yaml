botanical: Brassica oleracea var. italica
family: Brassicaceae
group: vegetable
life: annual
part: flower
sun: full
frost: halfHardy
waterEveryDays: 3
harvest:
  days: 65
  from: transplanting
soilPh: [6, 7]
spacingCm: 45
depthCm: 1
weeks:
  startIndoors: [-7, -5]
  plantOut: [-2, 12]
problems: [cabbage-caterpillars, aphids, clubroot, bolting]
text:
  en:
    name: Broccoli
    synonyms: [Calabrese, Sprouting broccoli]
    care: Take the central head while its buds are tight and green. Leave the plant, and side shoots follow for weeks.
    sowing: Time it to head in cool weather, before or after the summer heat.
    soil: Moisture-holding loam with plenty of nitrogen early on.
  es:
    name: Brócoli
    synonyms: [Brécol]
    care: Corta la cabeza central con los botones aún cerrados y verdes. Deja la planta y dará brotes laterales durante semanas.
    sowing: Calcula que forme la cabeza con tiempo fresco, antes o después del calor.
    soil: Franco, que guarde humedad, con buen nitrógeno al principio.
  fr:
    name: Brocoli
    synonyms: []
    care: Cueillez la tête centrale tant que ses boutons sont serrés et verts. Laissez le pied, des jets latéraux suivent pendant des semaines.
    sowing: Calez la culture pour qu'il pomme au frais, avant ou après les chaleurs.
    soil: Limon frais, bien pourvu en azote au départ.
  de:
    name: Brokkoli
    synonyms: [Spargelkohl]
    care: Den Mitteltrieb ernten, solange die Knospen geschlossen und grün sind. Die Pflanze stehen lassen, sie bringt wochenlang Seitensprosse.
    sowing: So planen, dass die Blume vor oder nach der Sommerhitze wächst.
    soil: Wasserhaltender Lehm mit reichlich Stickstoff zu Beginn.
  pt:
    name: Brócolis
    synonyms: [Brócolos]
    care: Colha a cabeça central com os botões ainda fechados e verdes. Deixe a planta, que dará brotos laterais por semanas.
    sowing: Programe para formar a cabeça no tempo fresco, antes ou depois do calor.
    soil: Franco, que retenha umidade, com bastante nitrogênio no início.
  it:
    name: Broccolo
    synonyms: [Broccolo calabrese]
    care: Raccogli la testa centrale con i bocci ancora chiusi e verdi. Lascia la pianta e darà getti laterali per settimane.
    sowing: Regola i tempi perché formi la testa col fresco, prima o dopo il gran caldo.
    soil: Di medio impasto e fresco, con molto azoto all'inizio.
  tr:
    name: Brokoli
    synonyms: []
    care: Ana tacı tomurcukları sıkı ve yeşilken kesin. Bitkiyi bırakırsanız haftalarca yan sürgün verir.
    sowing: Tacı yaz sıcağından önce ya da sonra, serinde bağlayacak biçimde zamanlayın.
    soil: Nem tutan, başlangıçta azotu bol tınlı toprak.
  ar:
    name: بروكلي
    synonyms: [قرنبيط أخضر]
    care: يُقطف الرأس الأوسط وبراعمه مغلقة خضراء. يُترك النبات فيعطي أفرعًا جانبية لأسابيع.
    sowing: يُضبط موعده ليكوّن الرأس في جو معتدل، قبل حر الصيف أو بعده.
    soil: تربة طميية تحفظ الرطوبة وغنية بالنيتروجين في البداية.
