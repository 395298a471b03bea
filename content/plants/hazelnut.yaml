botanical: Corylus avellana
family: Betulaceae
group: nut
life: perennial
part: fruit
sun: full
frost: hardy
waterEveryDays: 12
soilPh: [6.0, 7.0]
spacingCm: 450
weeks:
  plantOut: [-8, -3]
autumnWeeks: [0, 6]
problems: [weevils, rodents, stink-bugs, powdery-mildew, bacterial-blight]
text:
  en:
    name: Hazelnut
    synonyms: [Hazel, Cobnut, Filbert]
    care: Keep a handful of stems and clear the other suckers yearly, renewing old wood in turn. Mow short before the nuts fall, and gather them quickly, ahead of squirrels and damp.
    sowing: Plant rooted suckers or layers when dormant, in a block of mixed varieties, since winter wind carries the pollen.
    soil: Fresh, well-drained loam; its shallow roots suffer in a dry summer.
  es:
    name: Avellano
    synonyms: [Avellana, Avellano europeo]
    care: Conserva unos pocos pies, quita cada año los demás rebrotes y renueva por turnos la madera vieja. Siega antes de la caída y recoge pronto, adelantándote a roedores y humedad.
    sowing: Planta hijuelos o acodos en reposo, mezclando variedades en bloque, porque el viento de invierno lleva el polen.
    soil: Franco, fresco y drenado; sus raíces someras sufren en veranos secos.
  fr:
    name: Noisetier
    synonyms: [Noisette, Coudrier, Avelinier]
    care: Gardez quelques brins, supprimez chaque année les autres drageons et renouvelez le vieux bois par roulement. Tondez ras avant la chute et ramassez vite, avant les écureuils et l'humidité.
    sowing: Plantez drageons ou marcottes au repos, en groupe de variétés mêlées, car le vent d'hiver porte le pollen.
    soil: Limon frais et drainé ; ses racines traçantes souffrent des étés secs.
  de:
    name: Haselnuss
    synonyms: [Hasel, Zellernuss]
    care: Eine Handvoll Stämme behalten, übrige Schosse jährlich entfernen und altes Holz reihum erneuern. Vor dem Nussfall kurz mähen und rasch auflesen, ehe Eichhörnchen und Nässe kommen.
    sowing: Bewurzelte Ausläufer oder Absenker unbelaubt in gemischten Sortengruppen pflanzen, da der Winterwind den Pollen trägt.
    soil: Frischer, durchlässiger Lehm; die flachen Wurzeln leiden in trockenen Sommern.
  pt:
    name: Aveleira
    synonyms: [Avelã, Avelaneira]
    care: Mantenha poucos troncos, tire todo ano os outros rebentos e renove aos poucos a madeira velha. Roce baixo antes da queda e recolha depressa, antes dos roedores e da umidade.
    sowing: Plante rebentos ou mergulhias na dormência, misturando variedades em bloco, pois o vento do inverno leva o pólen.
    soil: Franco, fresco e drenado; as raízes rasas sofrem em verões secos.
  it:
    name: Nocciolo
    synonyms: [Nocciola, Avellano]
    care: Tieni poche pertiche, spollona ogni anno e rinnova a turno il legno vecchio. Sfalcia basso prima della caduta e raccogli in fretta, anticipando ghiri, scoiattoli e umidità.
    sowing: Pianta polloni radicati o propaggini a riposo, mescolando le varietà, perché il polline viaggia col vento invernale.
    soil: Franco, fresco e drenato; le radici superficiali patiscono le estati secche.
  tr:
    name: Fındık
    synonyms: [Tombul fındık]
    care: Ocakta birkaç dal bırakın, dip sürgünlerini her yıl temizleyin ve yaşlı dalları sırayla yenileyin. Dökümden önce bahçe altını biçin, sincaba ve neme bırakmadan toplayın.
    sowing: Köklü dip sürgünlerini uyku döneminde, çeşitleri karıştırarak dikin; çiçek tozunu kış rüzgârı taşır.
    soil: Serin ve süzek tın; yüzlek kökleri kurak yazlarda zarar görür.
  ar:
    name: البندق
    synonyms: [جلوز, بوفريوة]
    care: أبقِ بضع سيقان وأزل بقية الخلفات سنويًا وجدّد الخشب القديم بالتناوب. جزّ العشب قبل تساقط الثمار واجمعها سريعًا قبل السناجب والرطوبة.
    sowing: اغرس خلفات أو تراقيد مجذّرة في السكون مع خلط الأصناف، فريح الشتاء هي التي تحمل اللقاح.
    soil: طميية ندية جيدة الصرف، وجذوره السطحية تعاني في الصيف الجاف.
