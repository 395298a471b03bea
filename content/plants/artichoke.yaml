botanical: Cynara cardunculus var. scolymus
family: Asteraceae
group: vegetable
life: perennial
part: flower
sun: full
frost: halfHardy
waterEveryDays: 5
harvest:
  days: 150
  from: transplanting
soilPh: [6.2, 7.5]
spacingCm: 90
depthCm: 1
weeks:
  startIndoors: [-10, -8]
  plantOut: [0, 4]
problems: [aphids, powdery-mildew, slugs, verticillium-wilt]
text:
  en:
    name: Globe artichoke
    synonyms: [Artichoke]
    care: Cut the top bud before its scales open, and smaller ones follow. Pack straw round the crown in cold winters, and renew plants every four years.
    sowing: Seedlings vary widely; offsets from a good plant come true.
    soil: Deep and fat, draining freely in winter.
  es:
    name: Alcachofa
    synonyms: [Alcaucil]
    care: Corta la cabeza principal antes de que abra las brácteas y vendrán otras menores. Abriga la cepa con paja en inviernos fríos y renueva cada cuatro años.
    sowing: De semilla salen muy desiguales; las zuecas de una buena planta son fieles.
    soil: Profundo y sustancioso, con buen drenaje invernal.
  fr:
    name: Artichaut
    synonyms: []
    care: Coupez la tête principale avant que ses écailles s'ouvrent, de plus petites suivront. Paillez la souche par hiver froid et renouvelez les pieds tous les quatre ans.
    sowing: Les semis sont très inégaux ; les œilletons d'un bon pied restent fidèles.
    soil: Profond et gras, bien ressuyé en hiver.
  de:
    name: Artischocke
    synonyms: []
    care: Die Hauptknospe schneiden, bevor sich die Schuppen spreizen; kleinere folgen. In kalten Wintern mit Stroh einpacken und alle vier Jahre erneuern.
    sowing: Sämlinge fallen sehr verschieden aus; Ableger einer guten Pflanze bleiben sortenecht.
    soil: Tief und nahrhaft, im Winter gut entwässert.
  pt:
    name: Alcachofra
    synonyms: []
    care: Corte o botão principal antes de as brácteas abrirem, e virão outros menores. Proteja a cepa com palha em invernos frios e renove a cada quatro anos.
    sowing: De semente saem muito desiguais; os rebentos de uma boa planta são fiéis.
    soil: Profundo e gordo, bem drenado no inverno.
  it:
    name: Carciofo
    synonyms: []
    care: Taglia il capolino centrale prima che apra le brattee e ne seguiranno di più piccoli. Negli inverni freddi copri il ceppo di paglia e rinnova ogni quattro anni.
    sowing: Da seme nascono piante disuguali; i carducci di una buona pianta sono fedeli.
    soil: Profondo e grasso, ben sgrondato d'inverno.
  tr:
    name: Enginar
    synonyms: []
    care: Ana başı pulları açılmadan kesin, ardından küçükleri gelir. Soğuk kışlarda dibini samanla sarın ve bitkileri dört yılda bir yenileyin.
    sowing: Tohumdan çıkanlar çok farklı olur; iyi bir bitkinin dip sürgünleri aynısını verir.
    soil: Derin ve kuvvetli, kışın suyu iyi süzen toprak.
  ar:
    name: خرشوف
    synonyms: [أرضي شوكي, قنارية]
    care: تُقطع النورة الرئيسية قبل تفتح حراشفها فتتبعها نورات أصغر. يُغطى التاج بالقش في الشتاء البارد، وتُجدد النباتات كل أربع سنوات.
    sowing: نباتات البذور شديدة التباين، أما خلفات النبات الجيد فتطابقه.
    soil: تربة عميقة دسمة جيدة الصرف شتاءً.
