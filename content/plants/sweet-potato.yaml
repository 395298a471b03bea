botanical: Ipomoea batatas
family: Convolvulaceae
group: vegetable
life: annual
part: root
sun: full
frost: tender
waterEveryDays: 5
harvest:
  days: 120
  from: transplanting
soilPh: [5.5, 6.5]
spacingCm: 35
depthCm: 9
weeks:
  startIndoors: [-10, -6]
  plantOut: [3, 6]
problems: [weevils, wireworms, root-knot-nematodes, rodents, soft-rot]
text:
  en:
    name: Sweet potato
    synonyms: [Kumara]
    care: Lift the vines now and then so they do not root along their length. Dig gently before the ground turns cold, and cure the roots in humid warmth to heal and sweeten them.
    sowing: Sprout a root in moist sand, pull off the shoots and plant these slips on ridges with several joints buried.
    soil: Sandy and low in nitrogen, or it gives all vine and thin roots.
    toxic: Mouldy or rotting roots form a toxin that causes fatal lung disease in cattle.
  es:
    name: Boniato
    synonyms: [Batata, Camote]
    care: Levanta las guías de vez en cuando para que no enraícen por los nudos. Cava con cuidado antes de que se enfríe la tierra y cura las raíces con calor húmedo para endulzarlas.
    sowing: Haz brotar un boniato en arena húmeda y planta los esquejes en caballones, con varios nudos enterrados.
    soil: Arenoso y con poco nitrógeno, o dará mucha guía y raíces finas.
    toxic: Las raíces mohosas o podridas forman una toxina que causa un mal pulmonar mortal en las vacas.
  fr:
    name: Patate douce
    synonyms: []
    care: Soulevez parfois les lianes pour les empêcher de se marcotter. Arrachez délicatement avant que le sol refroidisse, puis laissez les tubercules cicatriser et se sucrer dans une chaleur humide.
    sowing: Faites germer un tubercule dans du sable humide et plantez ses pousses sur billons, plusieurs nœuds enterrés.
    soil: Sableux et peu azoté, sinon tout part en lianes et les racines restent maigres.
    toxic: Les tubercules moisis ou pourris forment une toxine qui cause une atteinte pulmonaire mortelle chez les bovins.
  de:
    name: Süßkartoffel
    synonyms: [Batate]
    care: Die Ranken gelegentlich anheben, damit sie nicht überall wurzeln. Vorsichtig roden, bevor der Boden auskühlt, und die Knollen feuchtwarm nachreifen lassen, so heilen sie ab und werden süß.
    sowing: Eine Knolle in feuchtem Sand antreiben und die Sprosse mit mehreren Knoten tief auf Dämme pflanzen.
    soil: Sandig und stickstoffarm, sonst gibt es nur Ranken und dünne Wurzeln.
    toxic: Schimmlige oder faulende Knollen bilden ein Gift, das bei Rindern tödliche Lungenschäden verursacht.
  pt:
    name: Batata-doce
    synonyms: []
    care: Levante as ramas de vez em quando para que não enraízem pelos nós. Cave com cuidado antes de a terra esfriar e cure as raízes em calor úmido para cicatrizar e adoçar.
    sowing: Faça uma batata brotar em areia úmida e plante as ramas em leiras, com vários nós enterrados.
    soil: Arenoso e com pouco nitrogênio, senão dá só rama e raiz fina.
    toxic: Raízes mofadas ou podres formam uma toxina que causa doença pulmonar fatal em bovinos.
  it:
    name: Patata dolce
    synonyms: [Batata, Patata americana]
    care: Solleva ogni tanto i tralci perché non radichino ai nodi. Scava con delicatezza prima che la terra si raffreddi e tieni le radici al caldo umido per cicatrizzarle e addolcirle.
    sowing: Fai germogliare una radice nella sabbia umida e pianta i getti su porche, interrando più nodi.
    soil: Sabbioso e con poco azoto, altrimenti dà solo tralci e radici sottili.
    toxic: Le radici ammuffite o marce formano una tossina che causa nei bovini una malattia polmonare mortale.
  tr:
    name: Tatlı patates
    synonyms: [Hatay patatesi]
    care: Boğumlardan köklenmesin diye kolları ara sıra kaldırın. Toprak soğumadan, zedelemeden sökün; yaraları kapanıp tatlansın diye yumruları nemli sıcakta dinlendirin.
    sowing: Bir yumruyu nemli kumda sürdürün, sürgünleri koparıp birkaç boğumu gömülecek biçimde sırtlara dikin.
    soil: Kumlu ve azotu az olmalı, yoksa bol kol ve ince kök verir.
    toxic: Küflü ya da çürük yumrularda oluşan toksin sığırlarda ölümcül akciğer hastalığı yapar.
  ar:
    name: بطاطا حلوة
    synonyms: [بطاطس حلوة, فندال, بامبي]
    care: ارفع العروش بين حين وآخر كي لا تتجذر عند العقد. اقلع برفق قبل أن تبرد الأرض، واترك الجذور في دفء رطب لتلتئم وتحلو.
    sowing: نبّت جذرًا في رمل رطب، ثم انزع نمواته واغرسها على خطوط مرتفعة مع دفن عدة عقد.
    soil: تربة رملية قليلة النيتروجين، وإلا كثر العرش ودقّت الجذور.
    toxic: الجذور المتعفنة تكوّن سمًّا يسبب للأبقار مرضًا رئويًا قاتلًا.
