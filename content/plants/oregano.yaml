botanical: Origanum vulgare
family: Lamiaceae
group: herb
life: perennial
part: leaf
sun: full
frost: hardy
waterEveryDays: 7
harvest:
  days: 90
  from: sowing
soilPh: [6.3, 7.8]
spacingCm: 30
depthCm: 0.2
weeks:
  startIndoors: [-8, -6]
  plantOut: [0, 6]
problems: [root-rot, aphids, spider-mites]
text:
  en:
    name: Oregano
    synonyms: [Wild marjoram]
    care: Its flavour peaks as the buds open, which is the time to hang bunches in the shade. Clear the dead stems in spring.
    sowing: Strains differ greatly, so taste a leaf before you choose a plant to divide.
    soil: Stony and lean, since feeding dilutes the oil.
  es:
    name: Orégano
    synonyms: []
    care: Su aroma es máximo al abrir los botones, momento de colgar manojos a la sombra. Limpia los tallos secos en primavera.
    sowing: "Hay estirpes muy distintas: prueba una hoja antes de elegir la mata que vas a dividir."
    soil: Pedregoso y pobre, porque el abono diluye la esencia.
  fr:
    name: Origan
    synonyms: [Marjolaine sauvage]
    care: Son parfum culmine à l'ouverture des boutons, moment de suspendre les bouquets à l'ombre. Ôtez les tiges mortes au printemps.
    sowing: "Les souches diffèrent beaucoup : goûtez une feuille avant de choisir le pied à diviser."
    soil: Caillouteux et maigre, car l'engrais dilue l'essence.
  de:
    name: Oregano
    synonyms: [Dost, Wilder Majoran]
    care: Das Aroma ist beim Aufblühen am stärksten, dann Sträuße im Schatten aufhängen. Im Frühjahr die dürren Stängel entfernen.
    sowing: Die Herkünfte unterscheiden sich stark, also vor dem Teilen ein Blatt kosten.
    soil: Steinig und mager, denn Dünger verwässert das Öl.
  pt:
    name: Orégano
    synonyms: [Orégão]
    care: O aroma é máximo quando os botões abrem, hora de pendurar maços à sombra. Limpe os ramos secos na primavera.
    sowing: "As linhagens variam muito: prove uma folha antes de escolher a planta a dividir."
    soil: Pedregoso e pobre, pois o adubo dilui o óleo.
  it:
    name: Origano
    synonyms: []
    care: Il profumo è al massimo quando si aprono i bocci, il momento di appendere i mazzi all'ombra. In primavera togli gli steli secchi.
    sowing: "I ceppi sono molto diversi: assaggia una foglia prima di scegliere la pianta da dividere."
    soil: Sassoso e magro, perché il concime diluisce l'essenza.
  tr:
    name: Keklik otu
    synonyms: [İstanbul kekiği, Güveyotu]
    care: Kokusu tomurcuklar açarken doruğa çıkar; demetleri o zaman gölgeye asın. Kuru sapları baharda temizleyin.
    sowing: Tipleri çok farklıdır; ayıracağınız bitkiyi seçmeden önce bir yaprağını tadın.
    soil: Taşlı ve fakir toprak; gübre yağını seyreltir.
  ar:
    name: أوريغانو
    synonyms: [زعتر بري, مردقوش بري]
    care: تبلغ نكهته ذروتها عند تفتح البراعم، وحينها تُعلق حزمه في الظل. وتُزال السيقان اليابسة في الربيع.
    sowing: سلالاته شديدة الاختلاف، فتُذاق ورقة قبل اختيار النبات المراد تقسيمه.
    soil: تربة حجرية فقيرة، فالتسميد يخفف زيته.
