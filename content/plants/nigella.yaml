botanical: Nigella sativa
family: Ranunculaceae
group: herb
life: annual
part: fruit
sun: full
frost: halfHardy
waterEveryDays: 8
harvest: { days: 125, from: sowing }
soilPh: [6.5, 7.5]
spacingCm: 10
depthCm: 1
weeks:
  sow: [-4, 2]
problems: [damping-off, fusarium-wilt, aphids]
text:
  en:
    name: Nigella
    synonyms: [Black cumin, Black seed, Kalonji]
    care: Hoe between the feathery rows until they meet and water during flowering. Gather the capsules when they are tan and the seed inside is black, before the tops split open.
    sowing: Drill straight into cool ground and cover well, as darkness helps germination. Ornamental love-in-a-mist is a different species.
    soil: A fine, loamy seedbed that will not crust over the weak seedlings.
  es:
    name: Comino negro
    synonyms: [Ajenuz, Nigela]
    care: Escarda entre las líneas hasta que cierren y riega durante la floración. Recoge las cápsulas cuando estén pajizas y con la semilla negra, antes de que se abran por arriba.
    sowing: Siembra directa en tierra fresca y bien cubierta, pues germina mejor a oscuras. La arañuela ornamental es otra especie.
    soil: Franco y bien desmenuzado, que no forme costra sobre las débiles plántulas.
  fr:
    name: Nigelle cultivée
    synonyms: [Cumin noir]
    care: Binez entre les rangs jusqu'à ce qu'ils se rejoignent et arrosez à la floraison. Récoltez les capsules beiges, aux graines bien noires, avant qu'elles ne s'ouvrent par le sommet.
    sowing: Semez en place en terre fraîche et couvrez bien, l'obscurité aidant la levée. La nigelle de Damas est une autre espèce.
    soil: Un lit de semence fin, qui ne croûte pas sur les frêles plantules.
  de:
    name: Schwarzkümmel
    synonyms: [Echter Schwarzkümmel]
    care: Bis zum Reihenschluss hacken und während der Blüte wässern. Die Kapseln ernten, wenn sie hellbraun und die Samen darin schwarz sind, bevor sie oben aufspringen.
    sowing: Direkt in kühlen Boden säen und gut bedecken, da Dunkelheit die Keimung fördert. Die Jungfer im Grünen ist eine andere Art.
    soil: Feines, lehmiges Saatbett, das über den schwachen Keimlingen nicht verkrustet.
  pt:
    name: Cominho-preto
    synonyms: [Nigela, Cominho-negro]
    care: Capine entre as linhas até fecharem e regue na florada. Colha as cápsulas quando estiverem cor de palha e com a semente preta, antes que se abram no topo.
    sowing: Semeie direto em terra fresca e cubra bem, pois germina melhor no escuro. A nigela ornamental é outra espécie.
    soil: Franco e bem destorroado, que não forme crosta sobre as plântulas frágeis.
  it:
    name: Nigella
    synonyms: [Cumino nero]
    care: Sarchiare tra le file finché si chiudono e irrigare in fioritura. Raccogliere le capsule quando sono color paglia e il seme è nero, prima che si aprano in cima.
    sowing: Seminare a dimora in terra fresca e coprire bene, perché il buio aiuta la germinazione. La damigella ornamentale è un'altra specie.
    soil: Un letto di semina fine, che non faccia crosta sulle deboli plantule.
  tr:
    name: Çörek otu
    synonyms: [Çörekotu, Karaca otu]
    care: Sıralar kapanana dek çapalayın, çiçeklenmede sulayın. Kapsülleri saman rengine dönüp içindeki tohum karardığında, tepeleri çatlamadan toplayın.
    sowing: Serin toprağa doğrudan ekip iyice örtün; karanlıkta daha iyi çimlenir. Süs için ekilen Şam çörek otu ayrı bir türdür.
    soil: Zayıf filizlerin üstünde kaymak bağlamayan, ince işlenmiş tınlı toprak ister.
  ar:
    name: حبة البركة
    synonyms: [الحبة السوداء, قزحة, سانوج, شونيز]
    care: اعزق بين السطور حتى تتلاقى، واسقها وقت الإزهار. اجمع الكبسولات حين تصفرّ وتسودّ بذورها، قبل أن تنشق من أعلاها.
    sowing: ازرعها مباشرة في أرض باردة وغطها جيدًا فالظلام يعين إنباتها. حبة البركة الدمشقية للزينة نوع آخر.
    soil: مهد طميي ناعم لا تتصلب قشرته فوق البادرات الضعيفة.
